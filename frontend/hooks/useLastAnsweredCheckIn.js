import { useMemo } from 'react';
import { useItems } from '../context/RecordsContext';
import { findLastAnsweredCheckIn } from '../domain/checkIns';

export function useLastAnsweredCheckIn() {
  const checkIns = useItems('checkIn');
  return useMemo(() => findLastAnsweredCheckIn(checkIns), [checkIns]);
}
