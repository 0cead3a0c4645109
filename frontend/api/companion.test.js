import { createFakeSocket } from '../test/fakeSocket';
import { REPLY_TIMEOUT_MS, requestReply } from './companion';

const MESSAGE = { id: 'a', text: 'Long day' };

function connectSocket(acknowledgement = { ok: true }) {
  const socket = createFakeSocket();
  socket.onEmit = () => acknowledgement;
  socket.connect();
  return socket;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only the reply to the message resolves the request', async () => {
  const socket = connectSocket();
  const request = requestReply(socket, MESSAGE);

  socket.receive('reply', { messageId: 'other', outcome: 'support' });
  socket.receive('reply', { messageId: 'a', outcome: 'replied' });

  expect(await request).toEqual({ messageId: 'a', outcome: 'replied' });
});

test('a refusal carries its code and delay', async () => {
  const socket = connectSocket({ ok: false, error: { code: 'rate_limited' }, retryAfterSeconds: 90 });

  expect(await requestReply(socket, MESSAGE)).toEqual({
    outcome: 'refused',
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test('a disconnect makes the reply unavailable', async () => {
  const socket = connectSocket();
  const request = requestReply(socket, MESSAGE);

  socket.disconnect();

  expect(await request).toEqual({ outcome: 'unavailable' });
});

test('a timeout makes the reply unavailable', async () => {
  const request = requestReply(connectSocket(), MESSAGE);

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(await request).toEqual({ outcome: 'unavailable' });
});

test('nothing is emitted while disconnected', async () => {
  const socket = createFakeSocket();

  await requestReply(socket, MESSAGE);

  expect(socket.emittedEvents).toEqual([]);
});
