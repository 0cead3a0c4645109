import { useMemo } from 'react';
import { useToday } from '../../context/ClockContext';
import { useHistory, useItems } from '../../context/RecordsContext';
import { buildReport, validatePeriod } from '../../domain/report';

/** Returns `{ report, periodError, hasReadFailed }`. `report` is null until a valid period's history has loaded. */
export function useReport(period) {
  const today = useToday();
  const histories = [
    useHistory('checkIn', period.startDate),
    useHistory('recoveryActionUse', period.startDate),
    useHistory('sensoryEpisode', period.startDate),
    useHistory('taskCompletion', period.startDate),
  ];
  const [checkIns, recoveryUses, episodes, completions] = histories.map(({ items }) => items);
  const flares = useItems('flare');
  const recoveryActions = useItems('recoveryAction');
  const periodError = validatePeriod(period, today);
  const isReady = !periodError && histories.every(({ status }) => status === 'loaded');

  const report = useMemo(() => {
    const records = { checkIns, recoveryUses, episodes, completions, flares, recoveryActions };
    return isReady ? buildReport(records, period, today) : null;
  }, [isReady, checkIns, recoveryUses, episodes, completions, flares, recoveryActions, period, today]);

  return { report, periodError, hasReadFailed: histories.some(({ status }) => status === 'error') };
}
