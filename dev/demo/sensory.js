import { addMinutes } from 'date-fns/addMinutes';
import { saveItem } from 'frontend/domain/changes';
import { getDayStart, shiftDate } from 'frontend/domain/dates';
import { createEpisode, createPreset, finishEpisode } from 'frontend/domain/sensory';

const CAVE = createPreset({ id: 'demo-preset-cave', name: 'Cave' });
const OFFICE = createPreset({
  id: 'demo-preset-office',
  name: 'Open office',
  brightness: 0.45,
  contrast: 'normal',
});

const CYCLE_DAY_COUNT = 28;
const EPISODES_BY_DAY = {
  6: { time: '17:20', minutes: 85, preset: CAVE, notes: 'Supermarket lights. The weighted blanket helped.' },
  11: { time: '11:05', minutes: 20, preset: OFFICE },
  17: { time: '19:40', minutes: 45, preset: CAVE, notes: 'Drilling next door' },
};

export function buildSensoryHistory({ today, dayCount }) {
  const episodes = Array.from({ length: dayCount }, (_, index) => index + 1)
    .filter((daysAgo) => EPISODES_BY_DAY[daysAgo % CYCLE_DAY_COUNT])
    .map((daysAgo) => {
      const { time, minutes, preset, notes = '' } = EPISODES_BY_DAY[daysAgo % CYCLE_DAY_COUNT];
      const start = getDayStart(shiftDate(today, -daysAgo), time);
      const episode = createEpisode({ uniqueId: 'demo', presetId: preset.id, now: start });
      return saveItem('sensoryEpisode', { ...finishEpisode(episode, addMinutes(start, minutes)), notes });
    });
  return [saveItem('displayPreset', CAVE), saveItem('displayPreset', OFFICE), ...episodes];
}
