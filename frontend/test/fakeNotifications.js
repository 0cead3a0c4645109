function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/**
 * services/notifications.js in memory. `scheduled` maps an id to its notification.
 * @param permission the current permission
 * @param promptAnswer what the member answers when the phone asks
 * @param launchResponse the `{ data }` of the tap that launched the app
 */
export function createFakeNotifications({
  permission = 'undetermined',
  promptAnswer = 'granted',
  pushToken = { platform: 'ios', token: 'test-push-token' },
  launchResponse,
} = {}) {
  const responseListeners = createListeners();
  const tokenListeners = createListeners();
  let pendingLaunchResponse = launchResponse;

  async function schedule(notification) {
    fake.scheduled.set(notification.id, notification);
  }

  const fake = {
    permission,
    scheduled: new Map(),
    systemSettingsOpenCount: 0,
    emitResponse: (response) => responseListeners.emit({ action: 'open', data: {}, ...response }),
    emitPushToken: tokenListeners.emit,

    configure: async () => {},
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = promptAnswer;
      return fake.permission;
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount++;
    },
    getPushToken: async () => pushToken,
    onPushToken: tokenListeners.subscribe,
    onResponse(listener) {
      if (pendingLaunchResponse) setTimeout(fake.emitResponse, 0, pendingLaunchResponse);
      pendingLaunchResponse = null;
      return responseListeners.subscribe(listener);
    },
    scheduleAt: schedule,
    scheduleDaily: schedule,
    listScheduledIds: async () => [...fake.scheduled.keys()],
    async cancel(id) {
      fake.scheduled.delete(id);
    },
    dismiss: async () => {},
    dismissAll: async () => {},
  };
  return fake;
}
