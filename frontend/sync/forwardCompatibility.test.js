import { saveItem } from '../domain/changes';
import { buildTask } from '../test/builders';
import { createDevice } from '../test/syncDevice';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

/** Returns a device that has pulled records from a newer server, and the list of records that it sends. */
async function createDeviceWithRecords(records) {
  const sentRecords = [];
  const client = {
    async post(_path, body) {
      sentRecords.push(...body.records);
      return {
        cursor: 'cursor',
        hasMore: false,
        records: records.splice(0),
        rejected: [],
        serverTime: UPDATED_AT,
      };
    },
  };
  const device = await createDevice({ userId: 'member', client });
  await device.engine.sync();
  return { ...device, sentRecords };
}

test('an edit sends back the fields that this version does not know', async () => {
  const record = { ...buildTask({ id: 'task', colour: 'teal' }), updatedAt: UPDATED_AT, deleted: false };
  const { store, engine, sentRecords } = await createDeviceWithRecords([record]);

  await store.write([saveItem('task', { id: 'task', title: 'Renamed' })]);
  await engine.sync();

  expect(sentRecords).toMatchObject([{ data: { title: 'Renamed', colour: 'teal' } }]);
});

test('a record of an unknown type is stored for a later version', async () => {
  const record = {
    type: 'habit',
    id: 'habit',
    updatedAt: UPDATED_AT,
    deleted: false,
    data: { name: 'Stretch' },
  };
  const { storage } = await createDeviceWithRecords([record]);

  const { store } = await createDevice({ userId: 'member' }, { storage });

  expect(store.listItems('habit')).toEqual([{ id: 'habit', name: 'Stretch' }]);
});
