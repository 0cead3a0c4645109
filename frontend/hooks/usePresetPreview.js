import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppliedPreset } from '../context/ThemeContext';

/** Applies preset to the whole app while the page is focused, without logging an episode. null applies nothing. */
export function usePresetPreview(preset) {
  const { setPreviewPreset } = useAppliedPreset();
  useFocusEffect(
    useCallback(() => {
      if (!preset) return undefined;
      setPreviewPreset(preset);
      return () => setPreviewPreset(null);
    }, [preset, setPreviewPreset]),
  );
}
