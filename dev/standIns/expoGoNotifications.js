import { notifications } from 'frontend/services/notifications';

/** Expo Go has local notifications but no push, and on Android its push functions throw. */
export const expoGoNotifications = {
  ...notifications,
  getPushToken: () => Promise.reject(new Error('Expo Go has no push token')),
  onPushToken: () => () => {},
};
