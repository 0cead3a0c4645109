import { useEffect, useMemo } from 'react';
import { useToday } from '../../context/ClockContext';
import { useItems, useLocalValue, useUser } from '../../context/RecordsContext';
import { hasBeenAway, hasPauseEnded, isPausedOn } from '../../domain/pause';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/** `isReturning` is true after a pause or an absence, until `dismissWelcome()`. */
export function useWelcomeBack() {
  const { setLocalValues, updateUser } = useRecordWriter();
  const user = useUser();
  const today = useToday();
  const checkIns = useItems('checkIn');
  const completions = useItems('taskCompletion');
  const lastVisitDate = useLocalValue('lastVisitDate');
  const wasAway = useMemo(() => {
    const activeDates = [...checkIns, ...completions].map(({ localDate }) => localDate);
    return hasBeenAway(lastVisitDate, activeDates, today);
  }, [checkIns, completions, lastVisitDate, today]);

  // lastVisitDate stays behind after an absence, so that a member who returns in Stop is welcomed later.
  useEffect(() => {
    if (!wasAway) setLocalValues({ lastVisitDate: today });
  }, [wasAway, today, setLocalValues]);

  function dismissWelcome() {
    setLocalValues({ lastVisitDate: today });
    if (hasPauseEnded(user, today)) updateUser({ isPaused: false, pausedUntil: null });
  }

  return { isReturning: hasPauseEnded(user, today) || (wasAway && !isPausedOn(user, today)), dismissWelcome };
}
