import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** Deletes exported files from the cache at launch, and whenever the account changes or ends. */
export function DataEffects() {
  const { files } = useServices();
  const { store } = useSession();
  useEffect(() => {
    // A failed deletion is repeated at the next launch.
    files.deleteSharedFiles().catch(() => {});
  }, [files, store]);
  return null;
}
