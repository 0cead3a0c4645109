import { createFakeClock } from '../test/fakeClock';
import { createMemoryStorage } from '../test/memoryStorage';
import { RecordStore } from './RecordStore';
import format1 from './testdata/format1.json';

const EXPECTED_ITEM_COUNTS = {
  user: 1,
  dimension: 1,
  question: 1,
  checkIn: 8,
  recoveryAction: 4,
  recoveryActionUse: 8,
  task: 9,
  taskCompletion: 8,
  focusSession: 1,
  project: 3,
  miniGoal: 8,
  flare: 4,
  displayPreset: 2,
  sensoryEpisode: 6,
  decision: 2,
  spinner: 2,
  contact: 1,
  supportRequest: 1,
  companionMessage: 4,
};

function openFixture({ userId, values }) {
  const storage = createMemoryStorage(new Map(Object.entries(values)));
  return RecordStore.open({ storage, clock: createFakeClock('2027-01-10T12:00'), userId });
}

describe('storage of format 1', () => {
  test('opens with every record', async () => {
    const store = await openFixture(format1);
    await store.loadAllHistory();

    const itemCounts = Object.keys(EXPECTED_ITEM_COUNTS).map((type) => [type, store.listItems(type).length]);

    expect(Object.fromEntries(itemCounts)).toEqual(EXPECTED_ITEM_COUNTS);
  });

  test('keeps an unsynced record pending', async () => {
    expect((await openFixture(format1)).listPendingRecords()).toMatchObject([
      { data: { title: 'Written offline' } },
    ]);
  });

  test('keeps a check-in draft', async () => {
    expect((await openFixture(format1)).localValues.get('checkInDraft').values).toEqual({
      'physical:eaten': 1,
    });
  });
});
