import {
  BUILT_IN_PRESET_ID,
  MIN_BRIGHTNESS,
  clampBrightness,
  createEpisode,
  createPreset,
  finishEpisode,
  getEpisodeMinutes,
  getStartBrightness,
  listPresets,
  validatePreset,
} from './sensory';

test.each([
  [0, MIN_BRIGHTNESS],
  [-0.05, MIN_BRIGHTNESS],
  [0.15000000000000002, 0.15],
  [1.05, 1],
])('brightness %d is applied as %d', (brightness, expectedBrightness) => {
  expect(clampBrightness(brightness)).toBe(expectedBrightness);
});

test.each([
  [0.8, 0.2],
  [0.1, 0.1],
  [0, MIN_BRIGHTNESS],
])('a preset at 0.2 on a screen at %d starts at %d', (currentBrightness, expectedBrightness) => {
  expect(getStartBrightness({ brightness: 0.2 }, currentBrightness)).toBe(expectedBrightness);
});

test('the built-in preset exists before any preset is saved', () => {
  expect(listPresets([], 'Quiet')).toEqual([
    {
      id: BUILT_IN_PRESET_ID,
      name: 'Quiet',
      brightness: 0.2,
      contrast: 'low',
      reduceMotion: true,
      mute: true,
    },
  ]);
});

test('saved presets come before the built-in one', () => {
  const storedPresets = [createPreset({ id: 'a', name: 'Train' }), createPreset({ id: 'b', name: 'Cave' })];

  expect(listPresets(storedPresets, 'Quiet').map(({ name }) => name)).toEqual(['Cave', 'Train', 'Quiet']);
});

test('an edited built-in preset replaces the original', () => {
  const editedPreset = createPreset({ id: BUILT_IN_PRESET_ID, name: 'Den' });

  expect(listPresets([editedPreset], 'Quiet')).toEqual([editedPreset]);
});

test.each([
  ['  ', 'sensory.editor.nameRequired'],
  ['x'.repeat(61), 'validation.tooLong'],
])('the preset name %j is rejected', (name, expectedKey) => {
  expect(validatePreset({ name }).name.key).toBe(expectedKey);
});

test('an episode before dayStartTime belongs to the previous date', () => {
  const now = new Date('2027-02-09T02:00');

  const episode = createEpisode({ uniqueId: 'a', presetId: 'cave', now, dayStartTime: '04:00' });

  expect(episode).toMatchObject({ id: '2027-02-08:a', localDate: '2027-02-08' });
});

test.each([
  ['2027-02-09T11:25:30Z', 85],
  ['2027-02-09T09:00:00Z', 0],
])('an episode from 10:00Z that is finished at %s lasts %d minutes', (now, expectedMinutes) => {
  const episode = finishEpisode({ at: '2027-02-09T10:00:00.000Z' }, new Date(now));

  expect(getEpisodeMinutes(episode)).toBe(expectedMinutes);
});

test('an episode without endedAt has no duration', () => {
  expect(getEpisodeMinutes({ at: '2027-02-09T10:00:00.000Z' })).toBeNull();
});
