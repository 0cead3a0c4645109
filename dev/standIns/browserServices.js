import { browserStorage } from './browserStorage';

function rejectWithoutDialer() {
  return Promise.reject(new Error('the browser preview has no dialer'));
}

/** Stand-ins for the services that a browser lacks. */
export function createBrowserServices() {
  return {
    storage: browserStorage,
    secureStorage: browserStorage,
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
