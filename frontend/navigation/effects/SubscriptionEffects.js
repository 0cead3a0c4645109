import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useForeground } from '../../context/useForeground';
import { useConfirmPurchase } from '../../hooks/useConfirmPurchase';
import { useRefreshFeatures } from '../../hooks/useFeatures';
import { useIsQuestTheme, useProductId } from '../../hooks/useSubscription';
import { QUEST_LANGUAGE, STANDARD_LANGUAGE, i18n } from '../../locales/i18n';

/** Runs task now, on foreground and on reconnect. After a failure the last known state applies until the next run. */
function useBackgroundTask(task) {
  const { network } = useServices();
  const runTask = useCallback(() => {
    task().catch(() => {});
  }, [task]);
  useEffect(() => {
    runTask();
    return network.onConnect(runTask);
  }, [network, runTask]);
  useForeground(runTask);
}

function FeaturesRefresher() {
  useBackgroundTask(useRefreshFeatures());
  return null;
}

/** Confirms purchases that complete outside the paywall, including while the app is closed. */
function PurchaseWatcher({ productId }) {
  const { billing } = useServices();
  const { store } = useSession();
  const confirmPurchase = useConfirmPurchase();
  // Tokens that are being verified or have a final outcome. Verifications are rate limited.
  const handledTokens = useRef(new Set());

  const handleResult = useCallback(
    async ({ status, purchase }) => {
      if (status !== 'purchased' || handledTokens.current.has(purchase.purchaseToken)) return;
      handledTokens.current.add(purchase.purchaseToken);
      const outcome = await confirmPurchase(purchase);
      if (outcome !== 'inUse' && outcome !== 'invalid') handledTokens.current.delete(purchase.purchaseToken);
    },
    [confirmPurchase],
  );

  const checkStore = useCallback(async () => {
    const result = await billing.getStatus(productId);
    const isActive = store.getItem('user', store.userId).subscription === 'active';
    if (!isActive || result.needsFinishing) await handleResult(result);
  }, [billing, productId, store, handleResult]);

  // The listener comes first, because connecting to the store delivers unfinished transactions.
  useEffect(() => billing.onPurchase(handleResult), [billing, handleResult]);
  useBackgroundTask(checkStore);
  return null;
}

export function SubscriptionEffects() {
  const { session } = useSession();
  const productId = useProductId();
  const language = useIsQuestTheme() ? QUEST_LANGUAGE : STANDARD_LANGUAGE;

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [language]);

  if (!session || session.isExpired) return null;
  return (
    <>
      <FeaturesRefresher />
      {productId && <PurchaseWatcher key={session.userId} productId={productId} />}
    </>
  );
}
