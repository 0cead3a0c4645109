import { usePendingRecords } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import { useSyncState } from '../context/SyncContext';
import { getSyncStatus } from '../domain/syncStatus';

export function useSyncStatus() {
  const isExpired = useSession().session?.isExpired;
  return getSyncStatus({ ...useSyncState(), isExpired, pendingRecords: usePendingRecords() });
}
