// Hooks that read the signed-in account's records. While signed out they return empty values.
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { USER_DEFAULTS } from '../domain/user';
import { subscribeToNothing } from '../storage/observable';
import { useSession } from './SessionContext';

const NO_ITEMS = [];

/** Returns the loaded items of type, each `{ id, ...data }`, in no defined order. */
export function useItems(type) {
  const { store } = useSession();
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.listItems(type) ?? NO_ITEMS,
  );
}

export function useItem(type, id) {
  const { store } = useSession();
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () => store?.getItem(type, id));
}

/**
 * Like useItems, and also loads history older than 35 days: from fromDate, or all of it.
 * `items` can reach further back than fromDate. `status` is 'loading', 'loaded' or 'error'.
 */
export function useHistory(type, fromDate) {
  const { store } = useSession();
  const [result, setResult] = useState(null);

  useEffect(() => {
    const finishWith = (status) => () => setResult({ type, fromDate, status });
    store?.loadHistory(type, fromDate).then(finishWith('loaded'), finishWith('error'));
  }, [store, type, fromDate]);

  const isCurrent = result?.type === type && result.fromDate === fromDate;
  return { items: useItems(type), status: isCurrent ? result.status : 'loading' };
}

/** Returns the member's settings, with defaults for those that they have not changed. */
export function useUser() {
  const user = useItem('user', useSession().store?.userId);
  return useMemo(() => ({ ...USER_DEFAULTS, ...user }), [user]);
}

/** Returns the stored records that the server has not accepted yet. A rejected one has a `rejection`. */
export function usePendingRecords() {
  const { store } = useSession();
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.listPendingRecords() ?? NO_ITEMS,
  );
}

/** Returns one of the account's values that stay on this phone, such as a draft. */
export function useLocalValue(name) {
  const values = useSession().store?.localValues;
  return useSyncExternalStore(values?.subscribe ?? subscribeToNothing, () => values?.get(name));
}
