/** Base class for state that React reads through useSyncExternalStore. */
export class Observable {
  #listeners = new Set();

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  notifyListeners() {
    for (const listener of this.#listeners) listener();
  }
}

/** Stands in for `subscribe` while there is no Observable. */
export function subscribeToNothing() {
  return () => {};
}
