import { ApiError } from '../api/client';
import { Observable } from '../storage/observable';
import { createSerialQueue } from '../storage/serialQueue';
import { clearRejections, listSendableRecords, prepareFullUpload, syncBatch } from './syncBatch';

const WRITE_DEBOUNCE_MS = 500;
const BASE_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 300_000;

// A renewed token replaces the engine while the old one can have a request in flight. They share a queue,
// because a response that is applied out of order would bring back an older version of a record.
const queuesByStore = new WeakMap();

/** Returns an exponential backoff with jitter. randomFraction is in [0, 1). */
export function computeRetryDelayMs(failureCount, randomFraction) {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + randomFraction / 2);
}

/** Exchanges a RecordStore's records with the server, one request at a time. */
export class SyncEngine extends Observable {
  #dependencies;
  #enqueue;
  #state = { errorCode: null, lastSyncedAt: null };
  #failureCount = 0;
  #timer = null;
  #unsubscribeFromStore = null;

  /** @param dependencies `{ store, client, clock }` */
  constructor(dependencies) {
    super();
    const { store } = dependencies;
    if (!queuesByStore.has(store)) queuesByStore.set(store, createSerialQueue());
    this.#enqueue = queuesByStore.get(store);
    this.#dependencies = dependencies;
  }

  /** `errorCode` is that of the last attempt: null, an ApiError code, or 'storage'. */
  getState = () => this.#state;

  /** Syncs now, after each write, and after each failure with backoff, until stop is called. */
  start() {
    const { store } = this.#dependencies;
    this.#unsubscribeFromStore = store.subscribe(() => {
      const isRateLimited = this.#state.errorCode === 'rate_limited';
      if (!isRateLimited && listSendableRecords(store).length > 0) this.#schedule(WRITE_DEBOUNCE_MS);
    });
    this.sync();
  }

  stop() {
    this.#unsubscribeFromStore?.();
    this.#unsubscribeFromStore = null;
    clearTimeout(this.#timer);
  }

  /** Sends every pending record and pulls every change. Resolves with whether that succeeded; never rejects. */
  sync = () => this.#enqueue(() => this.#attemptSync());

  async retryRejectedRecords() {
    await clearRejections(this.#dependencies.store);
    return this.sync();
  }

  async #attemptSync() {
    clearTimeout(this.#timer);
    try {
      await this.#syncUntilCurrent();
      clearTimeout(this.#timer);
      this.#failureCount = 0;
      this.#setState({ errorCode: null, lastSyncedAt: this.#dependencies.clock.now() });
      // Covers a write that was stored after the last batch was selected.
      if (listSendableRecords(this.#dependencies.store).length > 0) this.#schedule(WRITE_DEBOUNCE_MS);
      return true;
    } catch (error) {
      this.#failureCount++;
      this.#setState({ ...this.#state, errorCode: error instanceof ApiError ? error.code : 'storage' });
      const retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
      this.#schedule(Math.max(retryAfterMs, computeRetryDelayMs(this.#failureCount, Math.random())));
      return false;
    }
  }

  async #syncUntilCurrent() {
    const { store } = this.#dependencies;
    let hasMore = true;
    while (hasMore || listSendableRecords(store).length > 0) {
      try {
        ({ hasMore } = await syncBatch(this.#dependencies));
      } catch (error) {
        if (error.code !== 'cursor_invalid' || !store.syncState.get('cursor')) throw error;
        await prepareFullUpload(store);
      }
    }
    await store.archiveOldRecords();
  }

  #schedule(delayMs) {
    clearTimeout(this.#timer);
    if (this.#unsubscribeFromStore) this.#timer = setTimeout(this.sync, delayMs);
  }

  #setState(state) {
    this.#state = state;
    this.notifyListeners();
  }
}
