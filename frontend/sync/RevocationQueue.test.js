import { createFakeClock } from '../test/fakeClock';
import { FakeApiError, createFakeServer } from '../test/fakeServer';
import { createMemoryStorage } from '../test/memoryStorage';
import { loadTokensToRevoke } from '../storage/sessionStorage';
import { RevocationQueue } from './RevocationQueue';

/** Flushes a queue that holds 'old-token' against handleSignOut, and returns the tokens that remain. */
async function flushQueue(handleSignOut, activeToken) {
  const secureStorage = createMemoryStorage();
  const { adapter } = createFakeServer(createFakeClock(0), { 'POST /auth/sign-out': handleSignOut });
  const queue = new RevocationQueue({ secureStorage, http: { adapter } });
  await queue.add('old-token');
  await queue.flush(activeToken);
  return loadTokensToRevoke(secureStorage);
}

const rejectWithStatus = (status) => () => Promise.reject(new FakeApiError(status, 'code'));

test('a revoked token is removed', async () => {
  expect(await flushQueue(() => '')).toEqual([]);
});

test.each([401, 410])('a token is removed after status %i', async (status) => {
  expect(await flushQueue(rejectWithStatus(status))).toEqual([]);
});

test.each([429, 503])('a token stays after status %i', async (status) => {
  expect(await flushQueue(rejectWithStatus(status))).toEqual(['old-token']);
});

test('the token of a sign-out that did not finish is not revoked while it is active', async () => {
  expect(await flushQueue(() => '', 'old-token')).toEqual(['old-token']);
});
