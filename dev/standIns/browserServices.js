import { browserBrightness } from './browserBrightness';
import { browserFiles } from './browserFiles';
import { browserNotifications } from './browserNotifications';
import { browserPrinter } from './browserPrinter';
import { browserStorage } from './browserStorage';

function rejectWithoutDialer() {
  return Promise.reject(new Error('the browser preview has no dialer'));
}

/** Stand-ins for the services that a browser lacks. */
export function createBrowserServices() {
  return {
    storage: browserStorage,
    secureStorage: browserStorage,
    brightness: browserBrightness,
    files: browserFiles,
    notifications: browserNotifications,
    printer: browserPrinter,
    haptics: { playTap() {} },
    dialer: {
      startCall: rejectWithoutDialer,
      composeText: rejectWithoutDialer,
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    },
    network: {
      onConnect(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
  };
}
