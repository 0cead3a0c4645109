import { act, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The preset reports version 1000.0.0, for which React Navigation uses the deprecated InteractionManager.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Transitions, lists and inputs set state from timers that no test awaits, and React requires act around that.
// The preset's frames and native animations are timers too.
const startTimer = global.setTimeout;
global.setTimeout = (callback, delayMs, ...callbackArguments) =>
  startTimer(() => {
    act(() => {
      callback(...callbackArguments);
    });
  }, delayMs);
