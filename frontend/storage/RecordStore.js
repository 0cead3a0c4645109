import { subDays } from 'date-fns/subDays';
import { applyChange, isEditOfDeletedRecord } from '../domain/recordVersions';
import { RECENT_DAY_COUNT, isArchiveBucketInRange } from './bucketLayout';
import { BucketStorage } from './BucketStorage';
import { Observable } from './observable';
import { RecordCache } from './RecordCache';
import { createSerialQueue } from './serialQueue';
import { ValueStore } from './ValueStore';

const FORMAT_VERSION = 1;

/** One account's records on this phone. A write is visible only after it is stored. */
export class RecordStore extends Observable {
  #clock;
  #buckets;
  #cache = new RecordCache();
  #loadedBucketNames = new Set();
  #enqueue = createSerialQueue();
  #isErased = false;

  /** Rejects when stored data cannot be read, so that a failed read never becomes an empty account. */
  static async open({ storage, clock, userId }) {
    const store = new RecordStore({ storage, clock, userId });
    await Promise.all([store.syncState.load(), store.localValues.load()]);
    const formatVersion = store.syncState.get('formatVersion') ?? FORMAT_VERSION;
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`stored formatVersion=${formatVersion} is not supported, expected ${FORMAT_VERSION}`);
    }
    for (const record of await store.#buckets.open()) store.#cache.putRecord(record);
    return store;
  }

  constructor({ storage, clock, userId }) {
    super();
    const keyPrefix = `evenkeel:${userId}:`;
    this.#clock = clock;
    this.#buckets = new BucketStorage(storage, keyPrefix);
    this.userId = userId;
    /** formatVersion, cursor and clockOffsetMs. */
    this.syncState = new ValueStore(storage, `${keyPrefix}sync`);
    /** This account's values that stay on this phone, such as drafts. */
    this.localValues = new ValueStore(storage, `${keyPrefix}local`);
  }

  getItem(type, id) {
    return this.#cache.getItem(type, id);
  }

  /** Returns the loaded items, in no defined order. History older than RECENT_DAY_COUNT needs loadHistory. */
  listItems(type) {
    return this.#cache.listItems(type);
  }

  listPendingRecords() {
    return this.#cache.listPendingRecords();
  }

  /** Returns the phone's time corrected by the last serverTime. */
  getCorrectedTimeMs() {
    return this.#clock.now().getTime() + (this.syncState.get('clockOffsetMs') ?? 0);
  }

  /** Stores the member's changes, built with saveItem and deleteItem, in their order. */
  write(changes) {
    return this.updateRecords((cache) =>
      changes
        .filter((change) => !isEditOfDeletedRecord(cache.getRecord(change), change))
        .map((change) => applyChange(cache.getRecord(change), change, this.getCorrectedTimeMs())),
    );
  }

  /** Stores the records that computeRecords(cache) returns, then syncState. No other write interleaves. */
  updateRecords(computeRecords, syncState) {
    return this.#enqueue(async () => {
      if (this.#isErased) throw new Error(`store for userId=${this.userId} is erased`);
      if (!this.syncState.get('formatVersion')) await this.syncState.set({ formatVersion: FORMAT_VERSION });
      const records = computeRecords(this.#cache);
      await this.#buckets.writeRecords(records, this.#getCutoffInstant());
      for (const record of records) this.#cache.putRecord(record);
      this.notifyListeners();
      if (syncState) await this.syncState.set(syncState);
    });
  }

  /** Loads the archived records of type dated fromDate or later, or all of them. */
  loadHistory(type, fromDate = '') {
    return this.#loadArchive((bucketName) => isArchiveBucketInRange(bucketName, type, fromDate));
  }

  loadAllHistory() {
    return this.#loadArchive(() => true);
  }

  archiveOldRecords() {
    return this.#enqueue(() => this.#buckets.archiveOldRecords(this.#getCutoffInstant()));
  }

  /** Removes the account from this phone. With keepPending, unsynced records stay for its next sign-in. */
  erase({ keepPending }) {
    return this.#enqueue(async () => {
      // An interrupted erase must not leave a cursor that is ahead of the records, and must leave the user
      // record while anything else remains, because launch then opens the account and can erase it again.
      const isKept = (record) => keepPending && record.pendingSync;
      await this.syncState.clear();
      await this.localValues.clear();
      await this.#buckets.removeRecords((record) => isKept(record) || record.type === 'user');
      await this.#buckets.removeRecords(isKept);
      this.#isErased = true;
      if (keepPending && this.listPendingRecords().length > 0) {
        await this.syncState.set({ formatVersion: FORMAT_VERSION });
      }
    });
  }

  #loadArchive(isNeeded) {
    return this.#enqueue(async () => {
      const storedNames = await this.#buckets.listArchiveBucketNames();
      const names = storedNames.filter((name) => isNeeded(name) && !this.#loadedBucketNames.has(name));
      for (const record of await this.#buckets.readRecords(names)) {
        if (!this.#cache.getRecord(record)) this.#cache.putRecord(record);
      }
      for (const name of names) this.#loadedBucketNames.add(name);
      this.notifyListeners();
    });
  }

  #getCutoffInstant() {
    // The earlier of the two clocks, so that a wrong one never archives recent records.
    const nowMs = Math.min(this.getCorrectedTimeMs(), this.#clock.now().getTime());
    return subDays(nowMs, RECENT_DAY_COUNT).toISOString();
  }
}
