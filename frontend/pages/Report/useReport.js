import { useEffect, useMemo, useState } from 'react';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { buildReport, validatePeriod } from '../../domain/report';

const HISTORY_TYPES = ['checkIn', 'recoveryActionUse', 'sensoryEpisode', 'taskCompletion'];

/** Loads HISTORY_TYPES from startDate, and returns one status for them all: 'loading', 'loaded' or 'error'. */
function useHistoryStatus(startDate) {
  const { store } = useSession();
  const [result, setResult] = useState(null);

  useEffect(() => {
    const finishWith = (status) => () => setResult({ startDate, status });
    Promise.all(HISTORY_TYPES.map((type) => store?.loadHistory(type, startDate))).then(
      finishWith('loaded'),
      finishWith('error'),
    );
  }, [store, startDate]);

  return result?.startDate === startDate ? result.status : 'loading';
}

/** Like useItems, but empty until isReady, so that the page does not render again as each type loads. */
function useItemsWhenReady(type, isReady) {
  return useItems(isReady ? type : null);
}

/** Returns `{ report, periodError, hasReadFailed }`. `report` is null until a valid period's history has loaded. */
export function useReport(period) {
  const today = useToday();
  const status = useHistoryStatus(period.startDate);
  const periodError = validatePeriod(period, today);
  const isReady = !periodError && status === 'loaded';
  const checkIns = useItemsWhenReady('checkIn', isReady);
  const recoveryUses = useItemsWhenReady('recoveryActionUse', isReady);
  const episodes = useItemsWhenReady('sensoryEpisode', isReady);
  const completions = useItemsWhenReady('taskCompletion', isReady);
  const flares = useItems('flare');
  const recoveryActions = useItems('recoveryAction');

  const report = useMemo(() => {
    const records = { checkIns, recoveryUses, episodes, completions, flares, recoveryActions };
    return isReady ? buildReport(records, period, today) : null;
  }, [isReady, checkIns, recoveryUses, episodes, completions, flares, recoveryActions, period, today]);

  return { report, periodError, hasReadFailed: status === 'error' };
}
