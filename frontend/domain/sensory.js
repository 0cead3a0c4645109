import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { createDatedId } from './changes';
import { getLocalDate } from './dates';
import { sortByField } from './sorting';
import { getLimits, validateText } from './validation';

/** The lowest brightness that the app sets. Some displays are unreadable at 0. */
export const MIN_BRIGHTNESS = 0.05;
export const BUILT_IN_PRESET_ID = 'builtIn';

export function createPreset(fields) {
  return { name: '', brightness: 0.2, contrast: 'low', reduceMotion: true, mute: true, ...fields };
}

/** Limits brightness to MIN_BRIGHTNESS..1 and rounds it to a whole percent. */
export function clampBrightness(brightness) {
  return Math.round(100 * Math.min(1, Math.max(MIN_BRIGHTNESS, brightness))) / 100;
}

/** Returns storedPresets by name, then the built-in preset unless it is among them. */
export function listPresets(storedPresets, builtInName) {
  const presets = sortByField(storedPresets, 'name');
  if (presets.some(({ id }) => id === BUILT_IN_PRESET_ID)) return presets;
  return [...presets, createPreset({ id: BUILT_IN_PRESET_ID, name: builtInName })];
}

export function validatePreset({ name }) {
  return { name: validateText(name, getLimits('displayPreset').name, 'sensory.editor.nameRequired') };
}

export function normalizePreset(preset) {
  return { ...preset, name: preset.name.trim(), brightness: clampBrightness(preset.brightness) };
}

/** Returns the brightness at which preset starts, which never brightens a readable screen. */
export function getStartBrightness(preset, currentBrightness) {
  return clampBrightness(Math.min(preset.brightness, currentBrightness));
}

export function createEpisode({ uniqueId, presetId, now, dayStartTime }) {
  const localDate = getLocalDate(now, dayStartTime);
  return { id: createDatedId(localDate, uniqueId), at: now.toISOString(), localDate, presetId };
}

/** Sets endedAt to now, or to the episode's start when the clock has moved back past it. */
export function finishEpisode(episode, now) {
  return { ...episode, endedAt: new Date(Math.max(now, new Date(episode.at))).toISOString() };
}

/** Returns the episode's duration in whole minutes, or null when it has no endedAt. */
export function getEpisodeMinutes({ at, endedAt }) {
  return endedAt ? differenceInMinutes(endedAt, at) : null;
}
