import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SNOOZE_MINUTES } from '../domain/reminders';
import { i18n } from '../locales/i18n';
import { createResponseEmitter } from './notificationResponses';

const AUDIBLE_CHANNEL_ID = 'reminders';
const SILENT_CHANNEL_ID = 'silent-reminders';
// The channelId of the server's FCM messages.
const CONTACT_CHANNEL_ID = 'contacts';
const SNOOZE_CATEGORY_ID = 'snoozable';

async function createAndroidChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
    name: i18n.t('reminders.audibleChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: i18n.t('reminders.silentChannel'),
    importance: Notifications.AndroidImportance.LOW,
  });
  await Notifications.setNotificationChannelAsync(CONTACT_CHANNEL_ID, {
    name: i18n.t('reminders.contactChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule({ id, title, body, data, isSilent, canSnooze }, trigger) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: !isSilent,
      ...(canSnooze && { categoryIdentifier: SNOOZE_CATEGORY_ID }),
    },
    trigger: { ...trigger, channelId: isSilent ? SILENT_CHANNEL_ID : AUDIBLE_CHANNEL_ID },
  });
}

function toResponse({ actionIdentifier, notification }) {
  const { identifier, content } = notification.request;
  const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
  return { id: identifier, deliveredAt: notification.date, data: content.data ?? {}, action };
}

function toPushToken({ type, data }) {
  return { platform: type, token: data };
}

const responses = createResponseEmitter((emit) => {
  function emitResponse(nativeResponse) {
    Notifications.clearLastNotificationResponse();
    emit(toResponse(nativeResponse));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) emitResponse(launchResponse);
  Notifications.addNotificationResponseReceivedListener(emitResponse);
});

export const notifications = {
  /** Shows notifications while the app is open too, and registers channels and the snooze action. Call it at launch. */
  async configure() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // This permits the notification's own sound; a silent one has none.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await createAndroidChannels();
    // The action opens the app, because no listener runs for a background action once the app is terminated.
    await Notifications.setNotificationCategoryAsync(SNOOZE_CATEGORY_ID, [
      {
        identifier: 'snooze',
        buttonTitle: i18n.t('reminders.snooze', { count: SNOOZE_MINUTES }),
        options: { opensAppToForeground: true },
      },
    ]);
  },

  /** Resolves with 'granted', 'undetermined' (the phone can still ask) or 'denied'. */
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  /** Resolves with 'granted' or 'denied'. */
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),

  /** Resolves with the APNs or FCM `{ platform, token }`. It can reject or stay pending while offline. */
  getPushToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),

  /** Returns the unsubscribe function. getPushToken also triggers listener, so listener must not call it. */
  onPushToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(toPushToken(token)));
    return () => subscription.remove();
  },

  /** Calls listener with `{ id, data, action }`; action is 'open' or 'snooze'. Returns the unsubscribe function. */
  onResponse: responses.subscribe,

  /** Schedules `{ id, date, title, body, data, isSilent, canSnooze }`, replacing the notification with that id. */
  scheduleAt: ({ date, ...notification }) =>
    schedule(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),

  /** Like scheduleAt, with the `hours` and `minutes` of the phone's wall clock instead of `date`. */
  scheduleDaily: ({ hours, minutes, ...notification }) =>
    schedule(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: hours,
      minute: minutes,
    }),

  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes a delivered notification from the phone's list. */
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
