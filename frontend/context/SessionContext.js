import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { renewSession, verifyCode } from '../api/auth';
import { createApiClient } from '../api/client';
import { mergeServerRecord } from '../domain/recordVersions';
import { RecordStore } from '../storage/RecordStore';
import { loadSession, removeSession, saveSession } from '../storage/sessionStorage';
import { useServices } from './ServicesContext';
import { useDeletionCheck } from './useDeletionCheck';
import { useRevocationQueue } from './useRevocationQueue';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;
const SIGNED_OUT = { status: 'signedOut', session: null, store: null };

const SessionContext = createContext(null);

async function restoreAccount({ secureStorage, storage, clock }, revocations) {
  const session = await loadSession(secureStorage);
  if (!session) return SIGNED_OUT;
  const store = await RecordStore.open({ storage, clock, userId: session.userId });
  if (store.getItem('user', session.userId)) return { status: 'signedIn', session, store };
  // The iOS keychain outlives an uninstall, so a session can remain without its records.
  await revocations.add(session.token);
  await removeSession(secureStorage);
  return SIGNED_OUT;
}

/** Owns the signed-in account: its session, its record store and its API client. */
export function SessionProvider({ children }) {
  const services = useServices();
  const [account, setAccount] = useState({ ...SIGNED_OUT, status: 'loading' });
  const { session, store } = account;
  const revocations = useRevocationQueue(account);

  const reload = useCallback(
    () =>
      restoreAccount(services, revocations).then(setAccount, () =>
        setAccount({ ...SIGNED_OUT, status: 'storageError' }),
      ),
    [services, revocations],
  );
  useEffect(() => {
    reload();
  }, [reload]);

  /** Applies fields unless the session has been replaced since token was read. */
  const updateSession = useCallback((token, fields) => {
    setAccount((current) =>
      current.session?.token === token ? { ...current, session: { ...current.session, ...fields } } : current,
    );
  }, []);

  useEffect(() => {
    // If this write fails, the stored token stays in use until it expires.
    if (session) saveSession(services.secureStorage, session).catch(() => {});
  }, [services, session]);

  /** Erases this phone's copy and signs out. keepPending keeps the unsynced records, and keepAll every record. */
  const endSession = useCallback(
    async ({ keepPending, keepAll }) => {
      await (keepAll ? store.localValues.clear() : store.erase({ keepPending }));
      setAccount((current) => (current.store === store ? SIGNED_OUT : current));
      await removeSession(services.secureStorage);
    },
    [services, store],
  );

  const token = session?.token;
  const isExpired = Boolean(session?.isExpired);

  /** Ends the session on this phone at once, and on the server as soon as it can be reached. */
  const signOut = useCallback(async () => {
    await revocations.add(token);
    // A server restore expires every session, and this phone can then hold the only copy of a synced record.
    await endSession({ keepPending: true, keepAll: isExpired });
  }, [revocations, token, isExpired, endSession]);

  const client = useMemo(() => {
    function handleError(error) {
      if (error.status === 401) updateSession(token, { isExpired: true });
      // If erasing fails, the next request gets the same response and erases again.
      if (error.code === 'account_deleted') endSession({ keepPending: false }).catch(() => {});
    }
    return createApiClient(services.http, { token, onError: handleError });
  }, [services, token, updateSession, endSession]);
  useDeletionCheck(client, isExpired);

  const signIn = useCallback(
    async (email, code) => {
      const { storage, clock, http } = services;
      const { token, userId, user } = await verifyCode(createApiClient(http), {
        email,
        code,
        ageConfirmed: true,
      });
      const accountStore =
        store?.userId === userId ? store : await RecordStore.open({ storage, clock, userId });
      await accountStore.updateRecords((cache) => [mergeServerRecord(cache.getRecord(user), user)]);
      const newSession = { token, userId, email, renewedAt: clock.now().toISOString(), isExpired: false };
      setAccount({ status: 'signedIn', session: newSession, store: accountStore });
    },
    [services, store],
  );

  const renewIfDue = useCallback(async () => {
    const now = services.clock.now();
    if (Math.abs(now - new Date(session.renewedAt)) < RENEWAL_INTERVAL_MS) return;
    // A failed renewal is repeated after the next sync.
    const response = await renewSession(client).catch(() => null);
    if (response) updateSession(session.token, { token: response.token, renewedAt: now.toISOString() });
  }, [services, session, client, updateSession]);

  const value = useMemo(
    () => ({ ...account, client, signIn, signOut, endSession, renewIfDue, reload }),
    [account, client, signIn, signOut, endSession, renewIfDue, reload],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** `status` is 'loading', 'storageError', 'signedOut' or 'signedIn'. `session` and `store` are null unless signed in. */
export function useSession() {
  return useContext(SessionContext);
}
