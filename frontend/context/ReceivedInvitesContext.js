import isDeepEqual from 'fast-deep-equal';
import { createContext, useCallback, useContext, useEffect, useMemo, useRef } from 'react';
import { listReceivedInvites } from '../api/receivedInvites';
import { upsertInvite } from '../domain/receivedInvites';
import { useLocalValue } from './RecordsContext';
import { useSession } from './SessionContext';

const NO_INVITES = [];

const ReceivedInvitesContext = createContext(null);

/** Keeps a copy of the invites that other members sent to this account, so that they show offline. */
export function ReceivedInvitesProvider({ children }) {
  const { store, client } = useSession();
  const invites = useLocalValue('receivedInvites') ?? NO_INVITES;
  const currentStore = useRef(store);
  // Counts requests and changes, so that a slow list never replaces a newer result.
  const revision = useRef(0);

  useEffect(() => {
    currentStore.current = store;
  }, [store]);

  const storeInvites = useCallback(
    (getInvites) => {
      if (currentStore.current !== store) return;
      const storedInvites = store.localValues.get('receivedInvites') ?? NO_INVITES;
      const receivedInvites = getInvites(storedInvites);
      if (isDeepEqual(receivedInvites, storedInvites)) return;
      // The values apply even if the write fails, and the server has the original.
      store.localValues.set({ receivedInvites, isContact: true }).catch(() => {});
    },
    [store],
  );

  const refreshInvites = useCallback(async () => {
    // A page stays mounted while it closes after sign-out.
    if (!store) return;
    const requestRevision = ++revision.current;
    const response = await listReceivedInvites(client).catch(() => null);
    if (response && requestRevision === revision.current) storeInvites(() => response.invites);
  }, [store, client, storeInvites]);

  const changeInvite = useCallback(
    async (sendRequest) => {
      const invite = await sendRequest(client);
      storeInvites((storedInvites) => upsertInvite(storedInvites, invite));
      refreshInvites();
      return invite;
    },
    [client, storeInvites, refreshInvites],
  );

  const value = useMemo(
    () => ({ invites, refreshInvites, changeInvite }),
    [invites, refreshInvites, changeInvite],
  );
  return <ReceivedInvitesContext value={value}>{children}</ReceivedInvitesContext>;
}

/**
 * Returns `{ invites, refreshInvites, changeInvite }`. refreshInvites keeps the copy when it fails.
 * changeInvite(sendRequest) stores the invite that sendRequest(client) resolves with, and rejects as it does.
 */
export function useReceivedInvites() {
  return useContext(ReceivedInvitesContext);
}
