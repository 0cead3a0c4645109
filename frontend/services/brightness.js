import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createSerialQueue } from '../storage/serialQueue';

// Android takes linear backlight power, so a level is squared to make its steps look even. 0 can turn the backlight off.
const ANDROID_MIN_POWER = 0.01;

/** Android overrides the brightness of the app's window, which needs no permission and affects no other app. */
function createWindowBrightness() {
  return {
    getLevel: async () => Math.sqrt(await Brightness.getBrightnessAsync()),
    setLevel: (level) => Brightness.setBrightnessAsync(Math.max(ANDROID_MIN_POWER, level ** 2)),
    restoreLevel: Brightness.restoreSystemBrightnessAsync,
  };
}

/** iOS has one level for the whole screen and no call that restores it, so the original level is kept here. */
function createScreenBrightness() {
  const enqueue = createSerialQueue();
  let originalLevel = null;
  return {
    getLevel: () => enqueue(Brightness.getBrightnessAsync),
    setLevel: (level) =>
      enqueue(async () => {
        originalLevel ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(level);
      }),
    restoreLevel: () =>
      enqueue(async () => {
        if (originalLevel === null) return;
        await Brightness.setBrightnessAsync(originalLevel);
        originalLevel = null;
      }),
  };
}

/** Levels range from 0 to 1. restoreLevel undoes every setLevel before it. */
export const brightness = Platform.OS === 'android' ? createWindowBrightness() : createScreenBrightness();
