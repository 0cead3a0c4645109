import { createTestId } from './builders';
import { createFakeClock } from './fakeClock';
import { createFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryStorage';

/** A Tuesday morning, in the tests' time zone. */
export const TEST_NOW = new Date('2027-02-09T09:30:00');
export const TEST_TODAY = '2027-02-09';

const createAsyncMock = () => jest.fn(async () => {});

/** Returns a stand-in for every service in services/deviceServices.js, and the fake `server` behind `http`. */
export function createTestServices({ now = TEST_NOW, routes } = {}) {
  const clock = createFakeClock(now);
  const server = createFakeServer(clock, routes);
  return {
    server,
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
