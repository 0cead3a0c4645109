import {
  ACTIVE_BUCKET_NAMES,
  getActiveBucketName,
  getArchiveBucketName,
  getRecordKey,
  isArchivable,
} from './bucketLayout';

/**
 * Persists one account's records in buckets. A record's copy in an active bucket overrides its copy
 * in an archive bucket. Calls must not overlap.
 */
export class BucketStorage {
  #storage;
  #keyPrefix;
  #activeBuckets = new Map();

  constructor(storage, keyPrefix) {
    this.#storage = storage;
    this.#keyPrefix = keyPrefix;
  }

  /** Reads the active buckets and returns their records. */
  async open() {
    this.#activeBuckets = await this.#readBuckets(ACTIVE_BUCKET_NAMES);
    return listBucketRecords(this.#activeBuckets);
  }

  async listArchiveBucketNames() {
    const keys = await this.#storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(`${this.#keyPrefix}archive:`))
      .map((key) => key.slice(this.#keyPrefix.length));
  }

  async readRecords(bucketNames) {
    return listBucketRecords(await this.#readBuckets(bucketNames));
  }

  /** Writes archive buckets before active ones, so that an interruption leaves a copy of every record. */
  async writeRecords(records, cutoffInstant) {
    const archivedRecords = records.filter((record) => isArchivable(record, cutoffInstant));
    const archiveBuckets = await this.#readBuckets([...new Set(archivedRecords.map(getArchiveBucketName))]);
    const changedActiveBuckets = new Map();
    for (const record of records) {
      const key = getRecordKey(record);
      const activeName = getActiveBucketName(record);
      const isArchived = isArchivable(record, cutoffInstant);
      if (isArchived) archiveBuckets.get(getArchiveBucketName(record)).set(key, record);
      if (isArchived && !this.#activeBuckets.get(activeName).has(key)) continue;
      if (!changedActiveBuckets.has(activeName)) {
        changedActiveBuckets.set(activeName, new Map(this.#activeBuckets.get(activeName)));
      }
      if (isArchived) changedActiveBuckets.get(activeName).delete(key);
      else changedActiveBuckets.get(activeName).set(key, record);
    }
    await this.#writeBuckets(archiveBuckets);
    await this.#writeBuckets(changedActiveBuckets);
    for (const [name, bucket] of changedActiveBuckets) this.#activeBuckets.set(name, bucket);
  }

  /** Moves active records that have become old into the archive. */
  archiveOldRecords(cutoffInstant) {
    const oldRecords = listBucketRecords(this.#activeBuckets).filter((record) =>
      isArchivable(record, cutoffInstant),
    );
    return this.writeRecords(oldRecords, cutoffInstant);
  }

  /** Removes every record except the active ones for which shouldKeep returns true. */
  async removeRecords(shouldKeep) {
    const removedNames = await this.listArchiveBucketNames();
    const keptBuckets = new Map();
    for (const [name, bucket] of this.#activeBuckets) {
      const keptBucket = new Map([...bucket].filter(([, record]) => shouldKeep(record)));
      this.#activeBuckets.set(name, keptBucket);
      if (keptBucket.size > 0) keptBuckets.set(name, keptBucket);
      else removedNames.push(name);
    }
    await this.#storage.multiRemove(removedNames.map((name) => this.#keyPrefix + name));
    await this.#writeBuckets(keptBuckets);
  }

  async #readBuckets(names) {
    if (names.length === 0) return new Map();
    const valuesByKey = new Map(await this.#storage.multiGet(names.map((name) => this.#keyPrefix + name)));
    return new Map(names.map((name) => [name, parseBucket(valuesByKey.get(this.#keyPrefix + name))]));
  }

  async #writeBuckets(buckets) {
    if (buckets.size === 0) return;
    await this.#storage.multiSet(
      [...buckets].map(([name, bucket]) => [this.#keyPrefix + name, JSON.stringify([...bucket.values()])]),
    );
  }
}

function parseBucket(value) {
  return new Map(JSON.parse(value ?? '[]').map((record) => [getRecordKey(record), record]));
}

function listBucketRecords(buckets) {
  return [...buckets.values()].flatMap((bucket) => [...bucket.values()]);
}
