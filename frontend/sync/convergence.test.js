import * as fc from 'fast-check';
import { deleteItem } from '../domain/changes';
import { RecordStore } from '../storage/RecordStore';
import { buildTask } from '../test/builders';
import { createMemoryStorage } from '../test/memoryStorage';
import { createTestAccount, startTestServer } from '../test/syncDevice';
import { SyncEngine } from './SyncEngine';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 15);
const TIMEOUT_PER_SEED_MS = 10_000;
const DEVICE_COUNT = 3;
const TASK_IDS = ['a', 'b', 'c', 'd', 'e'];
// The time between steps is far above request latency, so that the order of writes is unambiguous.
const STEP_SECONDS = 20;
const MONTH_MS = 30 * 86_400_000;

const clockErrorArbitrary = fc.constantFrom(0, 0, 180_000, -180_000, 8 * MONTH_MS, -8 * MONTH_MS);
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom('edit', 'edit', 'finishLongAgo', 'delete') },
    {
      weight: 8,
      arbitrary: fc.constantFrom('sync', 'syncOffline', 'loseResponse', 'repeatRequest', 'editDuringSync'),
    },
    { weight: 2, arbitrary: fc.constant('restart') },
    { weight: 1, arbitrary: fc.constant('changeClock') },
  ),
  taskId: fc.constantFrom(...TASK_IDS),
  clockErrorMs: clockErrorArbitrary,
});
const scenarioArbitrary = fc.record({
  clockErrorsMs: fc.array(clockErrorArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
});

let server;
let serverOffsetMs = 0;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** The real store and engine, with a clock and a connection that a step can disturb. */
class SimulatedDevice {
  storage = createMemoryStorage();
  /** False from a change of the clock until a response corrects for it. */
  isClockCorrected = false;

  constructor(account, clockErrorMs) {
    this.account = account;
    this.clockErrorMs = clockErrorMs;
  }

  async restart() {
    const clock = { now: () => new Date(Date.now() + serverOffsetMs + this.clockErrorMs) };
    const client = { post: (path, body) => this.transport(() => this.account.client.post(path, body)) };
    this.store = await RecordStore.open({ storage: this.storage, clock, userId: this.account.userId });
    this.engine = new SyncEngine({ store: this.store, client, clock });
  }

  /** transport(sendRequest) handles the first request of the sync. */
  async sync(transport = (sendRequest) => sendRequest()) {
    this.transport = (sendRequest) => {
      this.transport = (sendNextRequest) => sendNextRequest();
      return transport(sendRequest);
    };
    if (await this.engine.sync()) this.isClockCorrected = true;
  }

  async readTitles() {
    await this.restart();
    await this.store.loadAllHistory();
    return TASK_IDS.map((id) => this.store.getItem('task', id)?.title);
  }
}

/** Applies step, and appends each write to writes as `{ taskId, title, isClockCorrected }`. */
function applyStep(device, { action, taskId, clockErrorMs }, writes) {
  function writeChange(change) {
    writes.push({ taskId, title: change.data?.title, isClockCorrected: device.isClockCorrected });
    return device.store.write([change]);
  }
  const editTask = (fields) =>
    writeChange(buildTask({ id: taskId, title: `Write ${writes.length}`, ...fields }));
  const failRequest = () => Promise.reject(new Error('connection lost'));

  const actions = {
    edit: () => editTask(),
    finishLongAgo: () => editTask({ status: 'done', completedAt: '2020-01-01T00:00:00.000Z' }),
    delete: () => writeChange(deleteItem('task', taskId)),
    sync: () => device.sync(),
    syncOffline: () => device.sync(failRequest),
    loseResponse: () => device.sync((sendRequest) => sendRequest().then(failRequest)),
    repeatRequest: () => device.sync((sendRequest) => sendRequest().then(sendRequest)),
    editDuringSync: () => device.sync((sendRequest) => sendRequest().finally(() => editTask())),
    restart: () => device.restart(),
    changeClock: () => Object.assign(device, { clockErrorMs, isClockCorrected: false }),
  };
  return actions[action]();
}

/** Returns the titles that taskId may end with. A write under an uncorrected clock has no known position. */
function listAcceptableTitles(writes, taskId) {
  const taskWrites = writes.filter((write) => write.taskId === taskId);
  const hasKnownOrder = taskWrites.every(({ isClockCorrected }) => isClockCorrected);
  return hasKnownOrder ? [taskWrites.at(-1)?.title] : taskWrites.map(({ title }) => title);
}

async function checkConvergence({ clockErrorsMs, steps }) {
  const account = await createTestAccount(server);
  const devices = clockErrorsMs.map((clockErrorMs) => new SimulatedDevice(account, clockErrorMs));
  for (const device of devices) await device.restart().then(() => device.sync());

  const writes = [];
  for (const step of steps) {
    await account.client.post('/dev/clock', { advanceSeconds: STEP_SECONDS });
    serverOffsetMs += STEP_SECONDS * 1000;
    await applyStep(devices[step.deviceIndex], step, writes);
  }
  for (const device of [...devices, ...devices]) await device.sync();

  const { records } = await account.client.get('/records/task');
  const serverTitles = TASK_IDS.map((id) => records.find((record) => record.id === id)?.data.title);
  for (const device of devices) {
    expect(await device.readTitles()).toEqual(serverTitles);
    expect(device.store.listPendingRecords()).toEqual([]);
  }
  TASK_IDS.forEach((taskId, index) =>
    expect(listAcceptableTitles(writes, taskId)).toContain(serverTitles[index]),
  );
}

test(
  `three devices converge on the latest write of every record, for ${SEED_COUNT} seeds`,
  async () => {
    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      await fc.assert(fc.asyncProperty(scenarioArbitrary, checkConvergence), { seed, numRuns: 1 });
    }
  },
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
