import { syncRecords } from '../api/sync';
import apiRules from '../domain/apiRules.gen.json';
import { applyVerdict, isUploadable, mergeServerRecord, toWireRecord } from '../domain/recordVersions';
import { getRecordKey } from '../storage/bucketLayout';

// At 3 bytes per character this stays below the server's body limit.
const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

/** Returns the pending records to send. A rejected record waits until the member edits or retries it. */
export function listSendableRecords(store) {
  return store.listPendingRecords().filter((record) => !record.rejection);
}

function selectBatch(store) {
  const batch = [];
  let characterCount = 0;
  for (const record of listSendableRecords(store).slice(0, apiRules.maxSyncRecordCount)) {
    batch.push(record);
    characterCount += JSON.stringify(record).length;
    if (characterCount > MAX_BATCH_CHARACTER_COUNT) break;
  }
  return batch;
}

function mergeResponse(cache, sentRecords, response) {
  const rejections = new Map(response.rejected.map((rejection) => [getRecordKey(rejection), rejection]));
  const mergedRecords = new Map();
  for (const sentRecord of sentRecords) {
    // A record that was edited while the request was in flight stays pending.
    if (cache.getRecord(sentRecord) !== sentRecord) continue;
    const key = getRecordKey(sentRecord);
    mergedRecords.set(key, applyVerdict(sentRecord, rejections.get(key), Date.parse(response.serverTime)));
  }
  for (const serverRecord of response.records) {
    const key = getRecordKey(serverRecord);
    mergedRecords.set(
      key,
      mergeServerRecord(mergedRecords.get(key) ?? cache.getRecord(serverRecord), serverRecord),
    );
  }
  return [...mergedRecords.values()];
}

/** Sends one batch and stores one page of changes. Returns the response. */
export async function syncBatch({ store, client, clock }) {
  const sentRecords = selectBatch(store);
  const cursor = store.syncState.get('cursor') ?? null;
  const response = await syncRecords(client, { cursor, records: sentRecords.map(toWireRecord) });
  const clockOffsetMs = Date.parse(response.serverTime) - clock.now().getTime();
  await store.updateRecords((cache) => mergeResponse(cache, sentRecords, response), {
    cursor: response.cursor,
    clockOffsetMs,
  });
  return response;
}

/** Marks every record as pending and resets the cursor, for a server that has lost its history. */
export async function prepareFullUpload(store) {
  await store.loadAllHistory();
  const markAllPending = (cache) =>
    cache
      .listRecords()
      .filter(isUploadable)
      .map((record) => ({ ...record, pendingSync: true }));
  await store.updateRecords(markAllPending, { cursor: null });
}

/** Makes the rejected records sendable again. */
export function clearRejections(store) {
  return store.updateRecords((cache) =>
    cache
      .listPendingRecords()
      .filter((record) => record.rejection)
      .map(({ rejection, ...record }) => record),
  );
}
