import { useMemo } from 'react';
import { useToday } from '../context/ClockContext';
import { useItems, useUser } from '../context/RecordsContext';
import { findCurrentCheckIn } from '../domain/checkIns';
import { getEffectiveZone } from '../domain/zone';

/** Returns the current `zone`, null when unknown, and the `checkIn` that set it. */
export function useCurrentZone() {
  const checkIns = useItems('checkIn');
  const today = useToday();
  const { dayStartTime } = useUser();
  const checkIn = useMemo(
    () => findCurrentCheckIn(checkIns, today, dayStartTime),
    [checkIns, today, dayStartTime],
  );
  return { zone: getEffectiveZone(checkIn), checkIn };
}
