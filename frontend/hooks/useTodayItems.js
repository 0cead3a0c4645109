import { useMemo } from 'react';
import { useToday } from '../context/ClockContext';
import { useItems } from '../context/RecordsContext';
import { sortByField } from '../domain/sorting';

/** Returns the items of a history type whose localDate is today, oldest first. */
export function useTodayItems(type) {
  const items = useItems(type);
  const today = useToday();
  return useMemo(
    () =>
      sortByField(
        items.filter(({ localDate }) => localDate === today),
        'at',
      ),
    [items, today],
  );
}
