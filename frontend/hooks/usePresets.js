import { useTranslation } from 'react-i18next';
import { useItems, useLocalValue } from '../context/RecordsContext';
import { listPresets } from '../domain/sensory';

/** Returns every display preset, and the default one that a single tap applies on this phone. */
export function usePresets() {
  const { t } = useTranslation();
  const presets = listPresets(useItems('displayPreset'), t('sensory.builtInName'));
  const defaultPresetId = useLocalValue('defaultPresetId');
  return { presets, defaultPreset: presets.find(({ id }) => id === defaultPresetId) ?? presets[0] };
}
