import { createFakeNotifications } from 'frontend/test/fakeNotifications';

const PERMISSION_KEY = 'evenkeel.notificationPermission';

const fake = createFakeNotifications();

/** Grants permission when asked and remembers that. It shows nothing, and has no push token. */
export const browserNotifications = {
  ...fake,
  getPermission: async () => window.localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  async requestPermission() {
    window.localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getPushToken: () => Promise.reject(new Error('the browser preview has no push token')),
};
