import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { brightness } from './brightness';

// Mirrors the native modules: Android has a window override, and iOS changes the system's level.
jest.mock('expo-brightness', () => {
  const isAndroid = require('react-native').Platform.OS === 'android';
  const display = {};
  return {
    display,
    getBrightnessAsync: async () => display.windowLevel ?? display.systemLevel,
    setBrightnessAsync: async (level) => {
      display[isAndroid ? 'windowLevel' : 'systemLevel'] = level;
    },
    restoreSystemBrightnessAsync: async () => {
      display.windowLevel = null;
    },
  };
});

const { display } = jest.requireMock('expo-brightness');

beforeEach(async () => {
  await brightness.restoreLevel();
  display.systemLevel = 0.8;
});

test('setLevel dims the screen', async () => {
  await brightness.setLevel(0.5);

  expect(await Brightness.getBrightnessAsync()).toBe(Platform.select({ ios: 0.5, android: 0.25 }));
});

test('restoreLevel undoes several overlapping changes', async () => {
  await Promise.all([brightness.setLevel(0.2), brightness.setLevel(0.4), brightness.restoreLevel()]);

  expect(await Brightness.getBrightnessAsync()).toBe(0.8);
});

test('restoreLevel returns to a level that the member set between two changes', async () => {
  await brightness.setLevel(0.2);
  await brightness.restoreLevel();
  display.systemLevel = 0.6;

  await brightness.setLevel(0.2);
  await brightness.restoreLevel();

  expect(await Brightness.getBrightnessAsync()).toBe(0.6);
});
