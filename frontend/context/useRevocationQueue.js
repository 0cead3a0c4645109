import { useCallback, useEffect, useMemo } from 'react';
import { RevocationQueue } from '../sync/RevocationQueue';
import { useServices } from './ServicesContext';
import { useForeground } from './useForeground';

/** Returns the RevocationQueue, and flushes it when the session changes, on reconnect and on foreground. */
export function useRevocationQueue({ status, session }) {
  const { secureStorage, http, network } = useServices();
  const queue = useMemo(() => new RevocationQueue({ secureStorage, http }), [secureStorage, http]);
  const isSessionKnown = status === 'signedIn' || status === 'signedOut';
  const activeToken = session?.token;

  const flushQueue = useCallback(() => {
    // After a storage error the tokens stay queued for the next flush.
    if (isSessionKnown) queue.flush(activeToken).catch(() => {});
  }, [queue, isSessionKnown, activeToken]);

  useEffect(() => {
    flushQueue();
    return network.onConnect(flushQueue);
  }, [network, flushQueue]);
  useForeground(flushQueue);

  return queue;
}
