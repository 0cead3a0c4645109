const NAME_FIELDS = ['title', 'name', 'question', 'text'];
const STATUS_BY_ERROR_CODE = { network: 'offline', storage: 'storage' };

/** Returns 'expired', 'offline', 'storage', 'failed', 'syncing', 'rejected' or 'synced'. */
export function getSyncStatus({ isExpired, errorCode, lastSyncedAt, pendingRecords }) {
  if (isExpired) return 'expired';
  if (errorCode) return STATUS_BY_ERROR_CODE[errorCode] ?? 'failed';
  if (!lastSyncedAt || pendingRecords.some(({ rejection }) => !rejection)) return 'syncing';
  return pendingRecords.length > 0 ? 'rejected' : 'synced';
}

/** Returns the member's own text that identifies record, or undefined. A conversation is never quoted. */
export function getRecordName({ type, data }) {
  if (type === 'companionMessage') return undefined;
  return NAME_FIELDS.map((fieldName) => data?.[fieldName]).find(Boolean);
}
