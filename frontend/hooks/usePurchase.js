import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useConfirmPurchase } from './useConfirmPurchase';
import { useProductId } from './useSubscription';

/**
 * Buys or restores the subscription. `runningAction` is 'purchase', 'restore' or null.
 * `outcome` is null or a key of `subscription.outcomes`.
 */
export function usePurchase() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { session } = useSession();
  const productId = useProductId();
  const confirmPurchase = useConfirmPurchase();
  const [runningAction, setRunningAction] = useState(null);
  const [outcome, setOutcome] = useState(null);

  async function resolveOutcome(requestFromStore) {
    // Without a valid session the member would pay for a purchase that cannot be verified.
    if (session.isExpired) return 'signInRequired';
    const { status, purchase } = await requestFromStore().catch(() => ({ status: 'storeUnavailable' }));
    return status === 'purchased' ? confirmPurchase(purchase) : status;
  }

  async function runAction(actionName, requestFromStore) {
    setRunningAction(actionName);
    setOutcome(null);
    const newOutcome = await resolveOutcome(requestFromStore);
    setRunningAction(null);
    if (newOutcome === 'active') showToast({ message: t('subscription.outcomes.active') });
    else setOutcome(newOutcome);
  }

  return {
    runningAction,
    outcome,
    purchaseOffer: (offer) => runAction('purchase', () => billing.purchase(offer, session.userId)),
    restorePurchase: () => runAction('restore', () => billing.restore(productId)),
  };
}
