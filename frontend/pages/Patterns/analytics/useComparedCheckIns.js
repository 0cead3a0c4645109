import { useMemo, useState } from 'react';
import { useToday } from '../../../context/ClockContext';
import { useHistory } from '../../../context/RecordsContext';
import { filterByPeriod, getPeriod } from '../../../domain/history';

/**
 * Loads the last year's check-ins, and all of them after includeEarlier is called.
 * Returns `{ checkIns, status, startDate, includeEarlier }`. startDate is '' once nothing is left out.
 */
export function useComparedCheckIns() {
  const today = useToday();
  const [includesEarlier, setIncludesEarlier] = useState(false);
  const startDate = includesEarlier ? '' : getPeriod('year', today).startDate;
  const { items, status } = useHistory('checkIn', startDate);
  const checkIns = useMemo(() => filterByPeriod(items, startDate, today), [items, startDate, today]);
  return { checkIns, status, startDate, includeEarlier: () => setIncludesEarlier(true) };
}
