import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { subscribeToNothing } from '../storage/observable';
import { SyncEngine } from '../sync/SyncEngine';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';
import { useForeground } from './useForeground';

const STOPPED_STATE = { errorCode: null, lastSyncedAt: null };

const SyncContext = createContext(null);

/** Runs a SyncEngine while the session is valid. */
export function SyncProvider({ children }) {
  const { clock, network } = useServices();
  const { session, store, client, renewIfDue } = useSession();
  const canSync = Boolean(session) && !session.isExpired;
  const engine = useMemo(
    () => (canSync ? new SyncEngine({ store, client, clock }) : null),
    [canSync, store, client, clock],
  );

  useEffect(() => {
    if (!engine) return undefined;
    engine.start();
    const unsubscribeFromNetwork = network.onConnect(engine.sync);
    return () => {
      unsubscribeFromNetwork();
      engine.stop();
    };
  }, [engine, network]);

  useEffect(
    () => engine?.subscribe(() => !engine.getState().errorCode && renewIfDue()),
    [engine, renewIfDue],
  );
  useForeground(engine?.sync);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

/** Returns the SyncEngine, or null while signed out or while the session is expired. */
export function useSyncEngine() {
  return useContext(SyncContext);
}

/** Returns `{ errorCode, lastSyncedAt }`. */
export function useSyncState() {
  const engine = useSyncEngine();
  return useSyncExternalStore(
    engine?.subscribe ?? subscribeToNothing,
    () => engine?.getState() ?? STOPPED_STATE,
  );
}
