import isDeepEqual from 'fast-deep-equal';
import { getRecordKey } from './bucketLayout';

/**
 * The loaded records. An item is a live record as pages use it: `{ id, ...data }`.
 * Items and lists keep their identity until their content changes, so React can skip renders.
 */
export class RecordCache {
  #records = new Map();
  #pendingRecords = new Map();
  #itemsByType = new Map();
  #listsByType = new Map();
  #pendingList = [];

  getRecord(reference) {
    return this.#records.get(getRecordKey(reference));
  }

  getItem(type, id) {
    return this.#itemsByType.get(type)?.get(id);
  }

  listItems(type) {
    if (!this.#listsByType.has(type)) this.#listsByType.set(type, [...this.#getItems(type).values()]);
    return this.#listsByType.get(type);
  }

  listRecords() {
    return [...this.#records.values()];
  }

  listPendingRecords() {
    this.#pendingList ??= [...this.#pendingRecords.values()];
    return this.#pendingList;
  }

  putRecord(record) {
    const key = getRecordKey(record);
    const previousRecord = this.#records.get(key);
    this.#records.set(key, record);

    if (record.pendingSync) this.#pendingRecords.set(key, record);
    else this.#pendingRecords.delete(key);
    if (record.pendingSync || previousRecord?.pendingSync) this.#pendingList = null;

    if (isDeepEqual(previousRecord?.data, record.data)) return;
    if (record.deleted) this.#getItems(record.type).delete(record.id);
    else this.#getItems(record.type).set(record.id, { ...record.data, id: record.id });
    this.#listsByType.delete(record.type);
  }

  #getItems(type) {
    if (!this.#itemsByType.has(type)) this.#itemsByType.set(type, new Map());
    return this.#itemsByType.get(type);
  }
}
