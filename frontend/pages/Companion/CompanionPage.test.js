import { screen } from '@testing-library/react-native';
import { createMessageChange } from '../../domain/companion';
import { buildCheckIn, createTestId } from '../../test/builders';
import { FakeApiError, TEST_FEATURES } from '../../test/fakeServer';
import { enterText, pressControl, readStoredItems, relaunchApp, renderApp } from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

const SUPPORT_LINE = /You deserve a real person/;
const CRISIS_TEXT = 'i dont want to be alive anymore';
const REPLY_TEXT = 'It was a long day.';

const buildMessage = (text, now = TEST_NOW) => createMessageChange({ uniqueId: createTestId(), text, now });

function respondWith(socket, outcome) {
  socket.onEmit = (_event, { id }) => {
    const at = TEST_NOW.toISOString();
    const data = { role: 'ally', text: REPLY_TEXT, at };
    const record = { type: 'companionMessage', id: `${id}:reply`, updatedAt: at, deleted: false, data };
    socket.receive('reply', { messageId: id, outcome, ...(outcome === 'replied' && { record }) });
    return { ok: true };
  };
}

async function navigateToCompanion() {
  await pressControl('More', 'tab');
  await pressControl(/^Companion/);
}

async function openCompanion({ user, ...options } = {}) {
  const services = await renderApp({
    user: { subscription: 'active', companionOptIn: true, ...user },
    ...options,
  });
  respondWith(services.socket, 'replied');
  await navigateToCompanion();
  return services;
}

async function sendMessage(text) {
  await enterText('Message', text);
  await pressControl('Send');
}

test('the opt-in reaches the server before the first message', async () => {
  const { server } = await openCompanion({ user: { companionOptIn: false } });

  await pressControl('Turn on the companion');
  await sendMessage('Long day');

  await screen.findByText(REPLY_TEXT);
  const syncedRecords = server.requests.flatMap(({ body }) => body?.records ?? []);
  expect(syncedRecords.find(({ type }) => type === 'user').data.companionOptIn).toBe(true);
});

test('crisis text opens Support and stays on the phone as the draft', async () => {
  const services = await openCompanion();

  await sendMessage(CRISIS_TEXT);
  await screen.findByText(SUPPORT_LINE);
  await pressControl('Back');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(CRISIS_TEXT);
  expect(services.socket.emittedEvents).toEqual([]);
  expect(await readStoredItems(services, 'companionMessage')).toEqual([]);
});

test('retrying stored crisis text opens Support and emits nothing', async () => {
  const { socket } = await openCompanion({ changes: [buildMessage(CRISIS_TEXT)] });

  await pressControl('Retry');

  expect(await screen.findByText(SUPPORT_LINE)).toBeOnTheScreen();
  expect(socket.emittedEvents).toEqual([]);
});

test('the outcome support opens Support and offers no retry', async () => {
  const { socket } = await openCompanion();
  respondWith(socket, 'support');

  await sendMessage('Long day');
  await screen.findByText(SUPPORT_LINE);
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Open Support' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('in Stop the companion routes to Support', async () => {
  await openCompanion({ changes: [buildCheckIn({ at: TEST_NOW, zone: 'Stop' })] });

  expect(await screen.findByText(SUPPORT_LINE)).toBeOnTheScreen();
});

test('a retry sends the same message id', async () => {
  const { socket } = await openCompanion();
  respondWith(socket, 'unavailable');
  await sendMessage('Long day');

  respondWith(socket, 'replied');
  await pressControl('Retry');

  await screen.findByText(REPLY_TEXT);
  expect(socket.emittedEvents[1]).toEqual(socket.emittedEvents[0]);
});

test('a message over the limit is explained and kept', async () => {
  await openCompanion();

  await sendMessage('a'.repeat(2003));

  expect(screen.getByText('This is 3 characters over the limit of 2000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2003));
});

test('a rate-limited message is kept with the time to retry', async () => {
  const { socket } = await openCompanion();
  socket.onEmit = () => ({ ok: false, error: { code: 'rate_limited' }, retryAfterSeconds: 540 });

  await sendMessage('Long day');

  expect(await screen.findByText(/you can retry in 9 minutes/)).toBeOnTheScreen();
  expect(screen.getByText('Long day')).toBeOnTheScreen();
});

test('history is read-only after expiry', async () => {
  await openCompanion({ user: { subscription: 'expired' }, changes: [buildMessage('Long day')] });

  expect(screen.getByText('Long day')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a server without a companion says so', async () => {
  await openCompanion({ routes: { 'GET /features': () => ({ ...TEST_FEATURES, companion: false }) } });

  expect(screen.getByText('The companion is not available on this server.')).toBeOnTheScreen();
});

test('a member can opt out after expiry', async () => {
  const services = await openCompanion({ user: { subscription: 'expired' } });

  await pressControl('Companion settings');
  await pressControl('Use the companion', 'switch');

  expect(await readStoredItems(services, 'user')).toMatchObject([{ companionOptIn: false }]);
});

test('clearing the history includes archived messages', async () => {
  const changes = [buildMessage('Last year', new Date('2026-03-01T12:00:00')), buildMessage('Long day')];
  const services = await renderApp({ changes });
  await relaunchApp(services);
  await pressControl('More', 'tab');
  await pressControl(/^Settings/);

  await pressControl(/^Companion settings/);
  await pressControl(/^Clear history/);
  await pressControl('Clear it');

  expect(await readStoredItems(services, 'companionMessage')).toEqual([]);
});

test('an expired session leads to sign-in', async () => {
  await openCompanion({
    routes: { 'POST /sync': () => Promise.reject(new FakeApiError(401, 'unauthorized')) },
  });

  await pressControl('Sign in again');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a lost network shows no reply at once, while the socket still reports a connection', async () => {
  const { server, socket } = await openCompanion();
  server.isOffline = true;
  socket.onEmit = () => new Promise(() => {});

  await sendMessage('Long day');

  expect(screen.getByText('Reply not available')).toBeOnTheScreen();
});
