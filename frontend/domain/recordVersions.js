// A stored record is { type, id, updatedAt, deleted, data, pendingSync, syncedUpdatedAt?, rejection? }.
import apiRules from './apiRules.gen.json';

/** Returns max(nowMs, previousUpdatedAt + 1 ms) as an instant. */
function createTimestamp(nowMs, previousUpdatedAt) {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Returns the pending version that results from the member's change to previousRecord, which may be undefined. */
export function applyChange(previousRecord, { type, id, data, deleted = false, isBackdated }, nowMs) {
  return {
    type,
    id,
    updatedAt: createTimestamp(isBackdated ? 0 : nowMs, previousRecord?.updatedAt),
    deleted,
    data: deleted ? undefined : { ...previousRecord?.data, ...data },
    pendingSync: true,
    syncedUpdatedAt: previousRecord?.pendingSync ? previousRecord.syncedUpdatedAt : previousRecord?.updatedAt,
  };
}

/** Tells whether change edits some fields of a record that has been deleted since the member saw it. */
export function isEditOfDeletedRecord(previousRecord, { type, data, deleted }) {
  if (deleted || !previousRecord?.deleted) return false;
  return apiRules.records[type].requiredFields.some((name) => !(name in data));
}

export function toWireRecord({ type, id, updatedAt, deleted, data }) {
  return { type, id, updatedAt, deleted, data };
}

export function markSynced(record) {
  return { ...toWireRecord(record), pendingSync: false };
}

/** Returns sentRecord after the server's verdict. A clock_skew rejection restamps it for resending. */
export function applyVerdict(sentRecord, rejection, serverTimeMs) {
  if (!rejection) return markSynced(sentRecord);
  if (rejection.code === 'clock_skew') {
    // syncedUpdatedAt is dropped, so that a second rejection restamps with serverTimeMs alone.
    const { syncedUpdatedAt, ...record } = sentRecord;
    return { ...record, updatedAt: createTimestamp(serverTimeMs, syncedUpdatedAt) };
  }
  return { ...sentRecord, rejection: { code: rejection.code, message: rejection.message } };
}

/** Returns the version to keep. A newer pending write stays, but takes the server-owned fields. */
export function mergeServerRecord(localRecord, serverRecord) {
  const isLocalNewer = localRecord?.pendingSync && localRecord.updatedAt > serverRecord.updatedAt;
  if (!isLocalNewer) return markSynced(serverRecord);
  if (localRecord.deleted || serverRecord.deleted) return localRecord;
  const fieldNames = apiRules.records[localRecord.type]?.serverFields ?? [];
  const serverFields = Object.fromEntries(fieldNames.map((name) => [name, serverRecord.data[name]]));
  return { ...localRecord, data: { ...localRecord.data, ...serverFields } };
}

/** Tells whether the server accepts this version from a client. */
export function isUploadable(record) {
  return record.deleted || !apiRules.records[record.type]?.isServerWritten;
}
