import { Observable } from './observable';
import { createSerialQueue } from './serialQueue';

/** A few small named values under one storage key. They stay on this phone and never sync. */
export class ValueStore extends Observable {
  #storage;
  #key;
  #values = {};
  #enqueue = createSerialQueue();

  constructor(storage, key) {
    super();
    this.#storage = storage;
    this.#key = key;
  }

  async load() {
    this.#values = JSON.parse((await this.#storage.getItem(this.#key)) ?? '{}');
    this.notifyListeners();
  }

  get(name) {
    return this.#values[name];
  }

  /** Applies values at once, then stores them. An undefined value removes its name. */
  set(values) {
    this.#values = { ...this.#values, ...values };
    this.notifyListeners();
    return this.#enqueue(() => this.#storage.setItem(this.#key, JSON.stringify(this.#values)));
  }

  clear() {
    this.#values = {};
    this.notifyListeners();
    return this.#enqueue(() => this.#storage.removeItem(this.#key));
  }
}
