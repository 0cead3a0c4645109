import { useMemo } from 'react';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { evaluateBoomBust } from '../../domain/boomBust';

/** Returns evaluateBoomBust over the loaded history. It reads no archive, so missingDayCount is an upper bound. */
export function useBoomBust() {
  const checkIns = useItems('checkIn');
  const completions = useItems('taskCompletion');
  const today = useToday();
  return useMemo(() => evaluateBoomBust({ checkIns, completions, today }), [checkIns, completions, today]);
}
