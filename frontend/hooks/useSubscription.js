import { useUser } from '../context/RecordsContext';
import { useServices } from '../context/ServicesContext';
import { useFeatures } from './useFeatures';

/** `canRead` is true for a current or former subscriber, and `canEdit` for a current one. */
export function useSubscription() {
  const { subscription: status } = useUser();
  return { status, canRead: status !== 'free', canEdit: status === 'active' };
}

/** Tells whether the member chose the quest theme and the subscription allows it. */
export function useIsQuestTheme() {
  const { theme } = useUser();
  return useSubscription().canEdit && theme === 'quest';
}

/** Returns the product that the server sells in this phone's store, or undefined. */
export function useProductId() {
  const { billing } = useServices();
  return useFeatures()?.stores.find(({ store }) => store === billing.store)?.productId;
}
