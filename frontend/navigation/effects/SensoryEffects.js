import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAppliedPreset } from '../../context/ThemeContext';
import { clampBrightness } from '../../domain/sensory';
import { useRecordWriter } from '../../hooks/useRecordWriter';

// The rest of a preset still applies when the phone refuses a brightness change.
function ignoreError() {}

function usePresetBrightness() {
  const { brightness } = useServices();
  const { appliedPreset } = useAppliedPreset();
  const level = appliedPreset ? clampBrightness(appliedPreset.brightness) : null;
  const isApplied = level !== null;

  useEffect(() => {
    if (level === null) return undefined;
    const applyLevel = () => brightness.setLevel(level).catch(ignoreError);
    applyLevel();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') applyLevel();
      // Only iOS has this state. Its level would otherwise stay in effect in other apps.
      if (state === 'inactive') brightness.restoreLevel().catch(ignoreError);
    });
    return () => subscription.remove();
  }, [brightness, level]);

  // Separate from the effect above, so that a change of level does not pass through the original brightness.
  useEffect(() => {
    if (!isApplied) return undefined;
    return () => {
      brightness.restoreLevel().catch(ignoreError);
    };
  }, [brightness, isApplied]);
}

function usePresetRemovalOnSignOut() {
  const { status, session } = useSession();
  const { setDeviceValues } = useRecordWriter();
  const activePreset = useDeviceValue('activePreset');
  const hasOwnerSignedOut =
    Boolean(activePreset) && status !== 'storageError' && activePreset.userId !== session?.userId;

  useEffect(() => {
    if (hasOwnerSignedOut) setDeviceValues({ activePreset: undefined });
  }, [hasOwnerSignedOut, setDeviceValues]);
}

export function SensoryEffects() {
  usePresetBrightness();
  usePresetRemovalOnSignOut();
  return null;
}
