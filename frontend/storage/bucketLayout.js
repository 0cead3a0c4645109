// Decides which storage value ("bucket") holds a record. docs/sync.md describes the format.

/** History of this many days is read at launch. It covers the 30 days that boom-bust needs. */
export const RECENT_DAY_COUNT = 35;

const HASH_BUCKET_COUNT = 32;
const MONTH_PATTERN = /(?:^|:)(\d{4}-\d{2})-\d{2}(?::|$)/;

/** For each type that accumulates, the field that dates it. Other types are always read at launch. */
const HISTORY_TIME_FIELDS = {
  checkIn: 'at',
  companionMessage: 'at',
  focusSession: 'endedAt',
  recoveryActionUse: 'at',
  sensoryEpisode: 'at',
  supportRequest: 'at',
  task: 'completedAt',
  taskCompletion: 'at',
};

export const ACTIVE_BUCKET_NAMES = Array.from({ length: HASH_BUCKET_COUNT }, (_, index) => `active:${index}`);

export function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

function computeHashIndex(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 65521;
  return hash % HASH_BUCKET_COUNT;
}

export function getActiveBucketName({ id }) {
  return ACTIVE_BUCKET_NAMES[computeHashIndex(id)];
}

/** Depends on type and id alone, so that every version of a record shares one archive bucket. */
export function getArchiveBucketName({ type, id }) {
  return `archive:${type}:${MONTH_PATTERN.exec(id)?.[1] ?? `hash${computeHashIndex(id)}`}`;
}

/** Tells whether the bucket can hold records of type dated fromDate or later. */
export function isArchiveBucketInRange(bucketName, type, fromDate) {
  const [tier, bucketType, suffix] = bucketName.split(':');
  return (
    tier === 'archive' && bucketType === type && (suffix.startsWith('hash') || suffix >= fromDate.slice(0, 7))
  );
}

/** Tells whether record is synced history from before cutoffInstant, which launch does not need. */
export function isArchivable(record, cutoffInstant) {
  const timeField = HISTORY_TIME_FIELDS[record.type];
  if (record.pendingSync || !timeField) return false;
  if (record.deleted) return record.updatedAt < cutoffInstant;
  if (record.type === 'task' && record.data.status !== 'done') return false;
  const instant = record.data[timeField];
  return Boolean(instant) && instant < cutoffInstant;
}
