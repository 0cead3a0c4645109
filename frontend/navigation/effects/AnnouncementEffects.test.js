import { AccessibilityInfo } from 'react-native';
import { buildCheckIn } from '../../test/builders';
import { pressControl, renderApp, resumeAt } from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a launch and its sync announce nothing', async () => {
  await renderApp({ changes: [buildCheckIn({ at: TEST_NOW })] });

  expect(listAnnouncements()).toEqual([]);
});

test('a new zone is announced', async () => {
  await renderApp();

  await pressControl('Pick a zone');
  await pressControl(/Caution/, 'radio');

  expect(listAnnouncements()).toContain('Your zone is now Caution');
});

test('the zone reset at rollover is announced', async () => {
  const services = await renderApp({ changes: [buildCheckIn({ at: TEST_NOW })] });

  await resumeAt(services, '2027-02-10T09:00:00');

  expect(listAnnouncements()).toEqual(['A new day, with no zone yet']);
});

test('a lost connection and its recovery are each announced once', async () => {
  const services = await renderApp();

  for (const isOffline of [true, true, false, false]) {
    services.server.isOffline = isOffline;
    await resumeAt(services, TEST_NOW);
  }

  expect(listAnnouncements()).toEqual(['The server cannot be reached', 'Everything is synced']);
});
