import { useCallback, useEffect } from 'react';
import { getSubscription } from '../api/subscription';
import { useForeground } from './useForeground';

/**
 * An expired session does not sync, so it would never receive 410 account_deleted. While isExpired, this
 * sends one authenticated request at launch and on foreground, and the client's onError handles the status.
 */
export function useDeletionCheck(client, isExpired) {
  const checkDeletion = useCallback(() => {
    if (isExpired) getSubscription(client).catch(() => {});
  }, [client, isExpired]);

  useEffect(checkDeletion, [checkDeletion]);
  useForeground(checkDeletion);
}
