import { useMemo } from 'react';
import { useItems } from '../context/RecordsContext';
import { sortByField } from '../domain/sorting';

/** Returns the member's recovery actions for zone, in their order. */
export function useRecoveryActions(zone) {
  const actions = useItems('recoveryAction');
  return useMemo(
    () =>
      sortByField(
        actions.filter((action) => action.zone === zone),
        'order',
      ),
    [actions, zone],
  );
}
