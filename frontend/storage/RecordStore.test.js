import { deleteItem, saveItem } from '../domain/changes';
import { markSynced } from '../domain/recordVersions';
import { buildCheckIn, buildTask } from '../test/builders';
import { createFakeClock } from '../test/fakeClock';
import { createMemoryStorage } from '../test/memoryStorage';
import { RecordStore } from './RecordStore';

const NOW = new Date('2027-02-09T09:30:00');
const OLD_TIME = new Date('2026-03-01T09:30:00');

let storage;
let clock;

beforeEach(() => {
  storage = createMemoryStorage();
  clock = createFakeClock(NOW);
});

const openStore = () => RecordStore.open({ storage, clock, userId: 'member' });

async function writeSynced(store, changes) {
  await store.write(changes);
  await store.updateRecords((cache) => cache.listPendingRecords().map(markSynced));
}

test('a write is pending after a restart', async () => {
  await (await openStore()).write([buildTask({ id: 'task' })]);

  expect((await openStore()).listPendingRecords()).toMatchObject([{ id: 'task', pendingSync: true }]);
});

test('a write keeps fields that it does not name', async () => {
  const store = await openStore();
  await store.write([buildTask({ id: 'task', futureField: 7 })]);

  await store.write([saveItem('task', { id: 'task', title: 'Renamed' })]);

  expect(store.getItem('task', 'task')).toMatchObject({ title: 'Renamed', futureField: 7 });
});

test('updatedAt advances when the clock goes back', async () => {
  const store = await openStore();
  await store.write([buildTask({ id: 'task' })]);
  clock.set(OLD_TIME);

  await store.write([deleteItem('task', 'task')]);

  expect(Date.parse(store.listPendingRecords()[0].updatedAt)).toBe(NOW.getTime() + 1);
});

test('a failed write rejects and changes nothing', async () => {
  const store = await openStore();
  storage.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(store.write([buildTask()])).rejects.toThrow('disk full');
  expect(store.listItems('task')).toEqual([]);
});

test('an unreadable bucket rejects instead of opening an empty account', async () => {
  storage.values.set('evenkeel:member:active:3', '[{"type":');

  await expect(openStore()).rejects.toThrow();
});

test('a newer format version is refused', async () => {
  storage.values.set('evenkeel:member:sync', '{"formatVersion":2}');

  await expect(openStore()).rejects.toThrow('formatVersion=2');
});

test('launch does not read old history', async () => {
  const doneTask = buildTask({ status: 'done', completedAt: OLD_TIME.toISOString() });
  await writeSynced(await openStore(), [buildCheckIn({ at: OLD_TIME }), buildCheckIn({ at: NOW }), doneTask]);

  const store = await openStore();

  expect([store.listItems('checkIn').length, store.listItems('task').length]).toEqual([1, 0]);
});

test('loadHistory reads old history from the month of fromDate', async () => {
  await writeSynced(await openStore(), [
    buildCheckIn({ at: OLD_TIME }),
    buildCheckIn({ at: new Date('2025-03-01T09:00') }),
  ]);
  const store = await openStore();

  await store.loadHistory('checkIn', '2026-03-15');

  expect(store.listItems('checkIn')).toMatchObject([{ localDate: '2026-03-01' }]);
});

test('a deletion overrides the archived copy', async () => {
  const checkIn = buildCheckIn({ at: OLD_TIME });
  await writeSynced(await openStore(), [checkIn]);
  await writeSynced(await openStore(), [deleteItem('checkIn', checkIn.id)]);
  const store = await openStore();

  await store.loadHistory('checkIn');

  expect(store.listItems('checkIn')).toEqual([]);
});

test('old history that is still pending is read at launch', async () => {
  const store = await openStore();
  await store.write([buildCheckIn({ at: OLD_TIME })]);
  await store.archiveOldRecords();

  expect((await openStore()).listPendingRecords()).toHaveLength(1);
});

test('saving one record writes one value and reads none', async () => {
  const store = await openStore();
  await writeSynced(store, [buildCheckIn({ at: OLD_TIME }), buildTask()]);
  const [multiGet, multiSet] = [jest.spyOn(storage, 'multiGet'), jest.spyOn(storage, 'multiSet')];

  await store.write([buildCheckIn({ at: NOW })]);

  expect([multiGet.mock.calls.length, multiSet.mock.calls.flat(2).length]).toEqual([0, 1]);
});

test('erase leaves nothing in storage', async () => {
  const store = await openStore();
  await writeSynced(store, [buildCheckIn({ at: OLD_TIME }), buildTask()]);
  await store.localValues.set({ checkInDraft: {} });

  await store.erase({ keepPending: false });

  expect(storage.values.size).toBe(0);
});

test('erase with keepPending keeps only unsynced records', async () => {
  const store = await openStore();
  await writeSynced(store, [buildTask()]);
  await store.write([buildTask({ id: 'unsynced' })]);

  await store.erase({ keepPending: true });

  expect((await openStore()).listItems('task')).toMatchObject([{ id: 'unsynced' }]);
});

test('a partial edit of a deleted record leaves it deleted', async () => {
  const store = await openStore();
  await store.write([deleteItem('task', 'task')]);

  await store.write([saveItem('task', { id: 'task', urgent: true })]);

  expect(store.listItems('task')).toEqual([]);
});

test('the store accepts writes after a failed erase', async () => {
  const store = await openStore();
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('remove failed'));
  await expect(store.erase({ keepPending: true })).rejects.toThrow('remove failed');

  await store.write([buildTask()]);

  expect((await openStore()).listItems('task')).toHaveLength(1);
});

test('F21: five years of check-ins all load', async () => {
  const checkInCount = 5_478;
  const eightHoursMs = 8 * 3_600_000;
  const times = Array.from({ length: checkInCount }, (_, index) => new Date(NOW - index * eightHoursMs));
  await writeSynced(
    await openStore(),
    times.map((at) => buildCheckIn({ at })),
  );
  const store = await openStore();

  await store.loadHistory('checkIn');

  expect(store.listItems('checkIn')).toHaveLength(checkInCount);
});
