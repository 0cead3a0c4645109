import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useFeatures, useRefreshFeatures } from '../../hooks/useFeatures';
import { useProductId } from '../../hooks/useSubscription';

/** Loads the store's offer. `status` is 'ready' or a key of `subscription.offerStates`. */
export function useOffer() {
  const { billing } = useServices();
  const hasFeatures = Boolean(useFeatures());
  const refreshFeatures = useRefreshFeatures();
  const productId = useProductId();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const applyResult = (newResult) => isCurrent && setResult(newResult);
    if (!hasFeatures) {
      refreshFeatures().catch(() => applyResult({ status: 'serverUnavailable' }));
    } else if (productId) {
      billing.getOffer(productId).then(
        (offer) => applyResult({ status: 'ready', offer }),
        () => applyResult({ status: 'storeUnavailable' }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [billing, hasFeatures, productId, refreshFeatures, attemptCount]);

  function reloadOffer() {
    setResult({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...(hasFeatures && !productId ? { status: 'notSold' } : result), reloadOffer };
}
