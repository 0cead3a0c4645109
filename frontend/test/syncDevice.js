// A phone without its UI: the real store and sync engine, connected to the real Go server.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import getPort from 'get-port';
import { signInThroughApi } from '../../dev/demo/accountClient';
import { startDevServer } from '../../scripts/devServer';
import { RecordStore } from '../storage/RecordStore';
import { SyncEngine } from '../sync/SyncEngine';
import { createMemoryStorage } from './memoryStorage';

/** Starts backend/dev on a free loopback port. Returns `{ url, stop }`. */
export async function startTestServer(environment) {
  const { child, url } = await startDevServer({ port: await getPort({ host: '127.0.0.1' }), environment });
  return {
    url,
    stop() {
      child.kill('SIGKILL');
      return once(child, 'exit');
    },
  };
}

export function createTestAccount(server) {
  return signInThroughApi(server.url, `${randomUUID()}@example.test`);
}

/** Returns `{ store, engine, storage }`. The engine syncs only when `engine.sync()` is called. */
export async function createDevice(
  { userId, client },
  { storage = createMemoryStorage(), clockErrorMs = 0 } = {},
) {
  const clock = { now: () => new Date(Date.now() + clockErrorMs) };
  const store = await RecordStore.open({ storage, clock, userId });
  return { store, storage, engine: new SyncEngine({ store, client, clock }) };
}
