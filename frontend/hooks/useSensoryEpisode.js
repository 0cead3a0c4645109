import { useNavigation } from '@react-navigation/native';
import { useDeviceValue, useDeviceValues } from '../context/DeviceValuesContext';
import { useUser } from '../context/RecordsContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { saveItem } from '../domain/changes';
import { createEpisode, finishEpisode, getStartBrightness } from '../domain/sensory';
import { usePresets } from './usePresets';
import { useRecordWriter } from './useRecordWriter';

/**
 * Starts and ends sensory episodes. During one, the device value `activePreset` holds a copy of the preset,
 * the `episode` as it was logged and its owner's `userId`. The display changes even when a write fails.
 */
export function useSensoryEpisode() {
  const navigation = useNavigation();
  const { brightness, clock, createId } = useServices();
  const { store } = useSession();
  const { dayStartTime } = useUser();
  const { defaultPreset } = usePresets();
  const { write, setDeviceValues } = useRecordWriter();
  const deviceValues = useDeviceValues();
  const activePreset = useDeviceValue('activePreset');

  /** Applies preset and logs an episode, unless one is in progress. Then opens the quiet screen. */
  async function startEpisode(preset = defaultPreset) {
    // Some Android versions cannot report an adaptive brightness level.
    const currentBrightness = await brightness.getLevel().catch(() => preset.brightness);
    // Read after the await, so that a double tap logs one episode.
    if (!deviceValues.get('activePreset')) {
      const episode = createEpisode({
        uniqueId: createId(),
        presetId: preset.id,
        now: clock.now(),
        dayStartTime,
      });
      const startBrightness = getStartBrightness(preset, currentBrightness);
      setDeviceValues({
        activePreset: { ...preset, brightness: startBrightness, episode, userId: store.userId },
      });
      write([saveItem('sensoryEpisode', episode)]);
    }
    navigation.navigate('QuietScreen');
  }

  function endEpisode() {
    const storedEpisode = store?.getItem('sensoryEpisode', activePreset?.episode.id);
    setDeviceValues({ activePreset: undefined });
    if (storedEpisode) write([saveItem('sensoryEpisode', finishEpisode(storedEpisode, clock.now()))]);
  }

  /** Changes the display for the episode in progress. The saved preset stays as it is. */
  const updateActivePreset = (fields) => setDeviceValues({ activePreset: { ...activePreset, ...fields } });

  return { activePreset, defaultPreset, startEpisode, endEpisode, updateActivePreset };
}
