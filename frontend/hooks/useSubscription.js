import { useUser } from '../context/RecordsContext';

/** `canRead` is true for a current or former subscriber, and `canEdit` for a current one. */
export function useSubscription() {
  const { subscription: status } = useUser();
  return { status, canRead: status !== 'free', canEdit: status === 'active' };
}
