import { uploadChanges } from '../../dev/demo/accountClient';
import { deleteItem, saveItem } from '../domain/changes';
import { buildCheckIn, buildTask } from '../test/builders';
import { createInterruptibleStorage } from '../test/interruptibleStorage';
import { createMemoryStorage } from '../test/memoryStorage';
import { createDevice, createTestAccount, startTestServer } from '../test/syncDevice';

const OLD_TIME = new Date('2025-03-01T09:00');

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Each step is a member's write or a sync. Together they pull, push, archive, unarchive and delete. */
const STEPS = [
  'sync',
  [buildTask({ id: 'first' }), buildTask({ id: 'second' }), buildCheckIn({ id: 'local', at: OLD_TIME })],
  'sync',
  [saveItem('task', { id: 'first', status: 'done', completedAt: OLD_TIME.toISOString() })],
  [deleteItem('checkIn', 'local')],
  'sync',
  [saveItem('task', { id: 'second', title: 'Renamed' })],
];

/** Runs STEPS until storage is interrupted. Returns the changes that were acknowledged, and those that were not. */
async function runSteps(account, storage) {
  const { store, engine } = await createDevice(account, { storage });
  const acknowledgedChanges = [];
  for (const step of STEPS) {
    const changes = step === 'sync' ? [] : step;
    await (step === 'sync' ? engine.sync() : store.write(changes).catch(() => {}));
    if (storage.isInterrupted()) return { acknowledgedChanges, interruptedChanges: changes };
    acknowledgedChanges.push(...changes);
  }
  return { acknowledgedChanges, interruptedChanges: [] };
}

test('an interruption between any two storage writes loses nothing', async () => {
  let wasInterrupted = true;
  for (let allowedWriteCount = 0; wasInterrupted; allowedWriteCount++) {
    const account = await createTestAccount(server);
    const remoteChanges = [buildCheckIn({ at: OLD_TIME }), buildTask({ id: 'remote' })];
    await uploadChanges(account.client, remoteChanges);
    const storage = createInterruptibleStorage(new Map(), allowedWriteCount);
    const { acknowledgedChanges, interruptedChanges } = await runSteps(account, storage);
    wasInterrupted = storage.isInterrupted();

    const { store, engine } = await createDevice(account, { storage: createMemoryStorage(storage.values) });
    await engine.sync();
    await store.loadAllHistory();

    const lastChanges = new Map(
      [...remoteChanges, ...acknowledgedChanges].map((change) => [change.id, change]),
    );
    for (const { id } of interruptedChanges) lastChanges.delete(id);
    for (const { type, id, data } of lastChanges.values()) {
      expect(store.getItem(type, id)).toEqual(data && expect.objectContaining(data));
    }
    expect(store.listPendingRecords()).toEqual([]);
  }
});
