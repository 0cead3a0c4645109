import { useCallback } from 'react';
import { verifyPurchase } from '../api/subscription';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSyncEngine } from '../context/SyncContext';

const OUTCOME_BY_ERROR_CODE = {
  purchase_in_use: 'inUse',
  purchase_invalid: 'invalid',
  purchase_pending: 'pending',
};

/**
 * Returns a function that has the server verify a store purchase, finishes the transaction, and syncs the
 * resulting status. It resolves with 'active', 'expired', 'pending', 'inUse', 'invalid' or 'unconfirmed'.
 */
export function useConfirmPurchase() {
  const { billing } = useServices();
  const { client } = useSession();
  const syncEngine = useSyncEngine();

  return useCallback(
    async (purchase) => {
      try {
        const { purchaseToken } = purchase;
        const { status } = await verifyPurchase(client, { store: billing.store, purchaseToken });
        // The store reports an unfinished transaction again, so SubscriptionEffects repeats this step.
        await billing.finishPurchase(purchase).catch(() => {});
        return (await syncEngine.sync()) ? status : 'unconfirmed';
      } catch (error) {
        return OUTCOME_BY_ERROR_CODE[error.code] ?? 'unconfirmed';
      }
    },
    [billing, client, syncEngine],
  );
}
