import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The part of AsyncStorage that the app uses, on IndexedDB. localStorage is too small for years of history. */
export const browserStorage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: keys,
  multiGet: async (itemKeys) =>
    (await getMany(itemKeys)).map((value, index) => [itemKeys[index], value ?? null]),
  multiSet: setMany,
  multiRemove: delMany,
};
