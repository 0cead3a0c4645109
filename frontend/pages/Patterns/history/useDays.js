import { useMemo } from 'react';
import { useToday } from '../../../context/ClockContext';
import { useHistory, useItems } from '../../../context/RecordsContext';
import { countDaysBetween } from '../../../domain/dates';
import { markFlareDays } from '../../../domain/flares';
import { buildDays } from '../../../domain/history';
import { RECENT_DAY_COUNT } from '../../../storage/bucketLayout';

const NO_DAYS = [];

/** Returns the `status` of useHistory and, once loaded, the period's `days`, each `{ date, checkIns, zone, hasFlare }`. */
export function useDays({ startDate, endDate }) {
  const today = useToday();
  const flares = useItems('flare');
  // One day of margin, because the archive's cutoff is an instant and startDate is a local date.
  const isLoadedAtLaunch = countDaysBetween(startDate, today) < RECENT_DAY_COUNT - 1;
  const { items: checkIns, status } = useHistory('checkIn', isLoadedAtLaunch ? today : startDate);
  const isLoaded = isLoadedAtLaunch || status === 'loaded';
  const days = useMemo(
    () => (isLoaded ? markFlareDays(buildDays(checkIns, startDate, endDate), flares, today) : NO_DAYS),
    [isLoaded, checkIns, startDate, endDate, flares, today],
  );
  return { days, status: isLoaded ? 'loaded' : status };
}
