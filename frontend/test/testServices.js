import { createTestId } from './builders';
import { createFakeBilling } from './fakeBilling';
import { createFakeBrightness } from './fakeBrightness';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePrinter } from './fakePrinter';
import { createFakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';
import { createMemoryStorage } from './memoryStorage';

/** A Tuesday morning, in the tests' time zone. */
export const TEST_NOW = new Date('2027-02-09T09:30:00');
export const TEST_TODAY = '2027-02-09';

const createAsyncMock = () => jest.fn(async () => {});

/** Returns a stand-in for every service in services/deviceServices.js, with the fake `server` and `socket`. */
export function createTestServices({ now = TEST_NOW, routes } = {}) {
  const clock = createFakeClock(now);
  const server = createFakeServer(clock, routes);
  const socket = createFakeSocket();
  return {
    server,
    socket,
    createSocket: () => socket,
    billing: createFakeBilling(),
    brightness: createFakeBrightness(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    clock,
    createId: createTestId,
    getDeviceRegion: () => 'US',
    http: { baseURL: 'https://api.example.test', adapter: server.adapter },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    clipboard: { copyText: createAsyncMock() },
    dialer: { startCall: createAsyncMock(), composeText: createAsyncMock(), openUrl: createAsyncMock() },
    haptics: { playTap: jest.fn() },
    network: { onConnect: () => () => {} },
  };
}
