import { useEffect, useEffectEvent, useMemo } from 'react';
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

  // On a new phone the first visit is stored once records exist, so that the first sync can still show an absence.
  const hasRecords = useItems('task').length + checkIns.length > 0;
  const recordVisit = useEffectEvent(() => {
    if (hasRecords && !wasAway) setLocalValues({ lastVisitDate: today });
  });

  // lastVisitDate stays behind after an absence, so that a member who returns in Stop is welcomed later.
  useEffect(() => recordVisit(), [today, hasRecords]);

  function dismissWelcome() {
    setLocalValues({ lastVisitDate: today });
    if (hasPauseEnded(user, today)) updateUser({ isPaused: false, pausedUntil: null });
  }

  return { isReturning: hasPauseEnded(user, today) || (wasAway && !isPausedOn(user, today)), dismissWelcome };
}
