jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default-action',
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NATIVE_RESPONSE = {
  actionIdentifier: 'default-action',
  notification: { date: 1, request: { identifier: 'id', content: { data: { checkInKind: 'evening' } } } },
};

let expoNotifications;
let notifications;

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  expoNotifications = require('expo-notifications');
  ({ notifications } = require('./notifications'));
});

afterEach(() => jest.useRealTimers());

function addListener() {
  const listener = jest.fn();
  notifications.onResponse(listener);
  return listener;
}

test('F17: a daily reminder follows the wall clock, not a 24-hour interval', async () => {
  await notifications.scheduleDaily({ id: 'id', hours: 9, minutes: 30 });
  const [{ trigger }] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'daily', hour: 9, minute: 30, channelId: 'reminders' });
});

test('a silent notification has no sound and uses the silent channel', async () => {
  await notifications.scheduleAt({ id: 'id', date: new Date(0), isSilent: true });
  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({ content: { sound: false }, trigger: { channelId: 'silent-reminders' } });
});

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expectedPermission, nativePermission) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(nativePermission);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

describe('the tap that launched the app', () => {
  beforeEach(() => expoNotifications.getLastNotificationResponse.mockReturnValue(NATIVE_RESPONSE));

  test('reaches every listener of the first render', () => {
    const listeners = [addListener(), addListener()];
    jest.runAllTimers();
    const expectedResponse = expect.objectContaining({ action: 'open', data: { checkInKind: 'evening' } });
    expect(listeners.map((listener) => listener.mock.calls)).toEqual([
      [[expectedResponse]],
      [[expectedResponse]],
    ]);
  });

  test('is delivered once when it also arrives as an event', () => {
    const listener = addListener();
    const [emitNativeResponse] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitNativeResponse(NATIVE_RESPONSE);
    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not repeated for a later listener', () => {
    addListener();
    jest.runAllTimers();
    const laterListener = addListener();
    jest.runAllTimers();
    expect(laterListener).not.toHaveBeenCalled();
  });
});
