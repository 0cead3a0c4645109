import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../api/client';
import { deleteItem, saveItem } from '../domain/changes';
import { buildQuestionnaire } from '../domain/dimensions';
import { completeTask } from '../domain/tasks';
import { buildTask } from '../test/builders';
import { createDevice, createTestAccount, startTestServer } from '../test/syncDevice';
import { SyncEngine, computeRetryDelayMs } from './SyncEngine';

const DAY_MS = 86_400_000;
const TASK = buildTask({ id: 'task', title: 'Original' });
const renameTask = (title) => saveItem('task', { id: 'task', title });
const getTitle = (device) => device.store.getItem('task', 'task')?.title;
const listDimensions = ({ store }) =>
  buildQuestionnaire(store.listItems('dimension'), [], (key) => key).map(({ dimension }) => dimension);

let server;
let account;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  account = await createTestAccount(server);
});

async function syncInOrder(...devices) {
  for (const device of devices) expect(await device.engine.sync()).toBe(true);
}

/** Returns two devices that both hold changes. */
async function createSyncedDevices(changes) {
  const devices = [await createDevice(account), await createDevice(account)];
  await devices[0].store.write(changes);
  await syncInOrder(...devices);
  return devices;
}

test('a write reaches a second device and stops being pending', async () => {
  const [first, second] = await createSyncedDevices([TASK]);

  expect(getTitle(second)).toBe('Original');
  expect(first.store.listPendingRecords()).toEqual([]);
});

test('more records than one batch and one page all arrive', async () => {
  const [, second] = await createSyncedDevices(Array.from({ length: 1_201 }, () => buildTask()));

  expect(second.store.listItems('task')).toHaveLength(1_201);
});

test('F9: a stale device does not undo a rename', async () => {
  const [first, second] = await createSyncedDevices([TASK]);
  await first.store.write([renameTask('Renamed')]);

  await syncInOrder(first, second, first);

  expect([getTitle(first), getTitle(second)]).toEqual(['Renamed', 'Renamed']);
});

test('F10: a deletion and a disabled built-in dimension hold when a device returns after 119 days', async () => {
  const [first, second] = await createSyncedDevices([TASK]);
  const [physical] = listDimensions(first);
  await first.store.write([
    deleteItem('task', 'task'),
    saveItem('dimension', { ...physical, enabled: false }),
  ]);
  const returnedDevice = await createDevice(account, { storage: second.storage, clockErrorMs: 119 * DAY_MS });

  await syncInOrder(first, returnedDevice);

  expect(getTitle(returnedDevice)).toBeUndefined();
  expect(listDimensions(returnedDevice)[0].enabled).toBe(false);
});

test('F11: two devices that tick one routine offline end with five dimensions and one completion', async () => {
  const devices = await createSyncedDevices([
    buildTask({ id: 'task', recurrence: 'daily', dueDate: '2027-02-09' }),
  ]);
  for (const { store } of devices) {
    await store.write([saveItem('user', { id: account.userId, onboardingCompleted: true })]);
    await store.write(completeTask(store.getItem('task', 'task'), '2027-02-09', new Date()));
  }

  await syncInOrder(...devices, devices[0]);

  expect(devices[0].store.listItems('taskCompletion')).toHaveLength(1);
  expect(listDimensions(devices[0]).filter(({ enabled }) => enabled)).toHaveLength(5);
});

test('F12: an edit from a clock 8 months ahead loses to a later edit', async () => {
  const skewedDevice = await createDevice(account, { clockErrorMs: 240 * DAY_MS });
  const otherDevice = await createDevice(account);
  await skewedDevice.store.write([TASK]);
  await syncInOrder(skewedDevice, otherDevice);

  await otherDevice.store.write([renameTask('Later')]);
  await syncInOrder(otherDevice, skewedDevice);

  expect(getTitle(skewedDevice)).toBe('Later');
});

test('F13: a rename during a sync request stays, and stays pending', async () => {
  const client = {
    async post(path, body) {
      const response = await account.client.post(path, body);
      client.post = () => Promise.reject(new Error('offline'));
      await device.store.write([renameTask('Renamed')]);
      return response;
    },
  };
  const device = await createDevice({ ...account, client });
  await device.store.write([TASK]);

  await device.engine.sync();

  expect(device.store.listPendingRecords()).toMatchObject([{ data: { title: 'Renamed' } }]);
});

test('F14: an unsent record is invisible to another account, and syncs when its owner returns', async () => {
  const revokedClient = createApiClient({ baseURL: server.url }, { token: 'revoked' });
  const { store, engine, storage } = await createDevice({ ...account, client: revokedClient });
  await store.write([saveItem('flare', { id: 'flare', start: new Date().toISOString(), severity: 3 })]);
  expect(await engine.sync()).toBe(false);

  const otherAccount = await createTestAccount(server);
  await syncInOrder(await createDevice(otherAccount, { storage }), await createDevice(account, { storage }));

  expect((await otherAccount.client.get('/records/flare')).records).toEqual([]);
  expect((await account.client.get('/records/flare')).records).toHaveLength(1);
});

test('a rejected record is kept with its reason while the others sync', async () => {
  const [first, second] = await createSyncedDevices([buildTask({ title: '' }), TASK]);

  expect(first.store.listPendingRecords()).toMatchObject([{ rejection: { code: 'invalid_record' } }]);
  expect(getTitle(second)).toBe('Original');
});

test('the server’s subscription replaces a local value', async () => {
  const [first] = await createSyncedDevices([
    saveItem('user', { id: account.userId, subscription: 'active' }),
  ]);

  expect(first.store.getItem('user', account.userId).subscription).toBe('free');
});

test('an invalid cursor uploads every record again', async () => {
  const device = await createDevice(account);
  await device.store.write([TASK]);
  await device.store.updateRecords(
    (cache) => cache.listRecords().map((record) => ({ ...record, pendingSync: false })),
    {
      cursor: 'another-epoch.7',
    },
  );

  await syncInOrder(device);

  expect((await account.client.get('/records/task')).records).toHaveLength(1);
});

test('a started engine syncs after a write', async () => {
  const { store, engine } = await createDevice(account);
  engine.start();
  await engine.sync();

  await store.write([TASK]);
  while (store.listPendingRecords().length > 0) await sleep(50);
  engine.stop();

  expect((await account.client.get('/records/task')).records).toHaveLength(1);
});

test('the retry delay doubles up to five minutes', () => {
  expect([1, 2, 3, 20].map((failureCount) => computeRetryDelayMs(failureCount, 1))).toEqual([
    1_000, 2_000, 4_000, 300_000,
  ]);
});

test('two engines on one store never have requests in flight together', async () => {
  const events = [];
  const client = {
    post(path, body) {
      events.push('request');
      return account.client.post(path, body).finally(() => events.push('response'));
    },
  };
  const { store, engine } = await createDevice({ ...account, client });

  await Promise.all([
    engine.sync(),
    new SyncEngine({ store, client, clock: { now: () => new Date() } }).sync(),
  ]);

  expect(events).toEqual(['request', 'response', 'request', 'response']);
});
