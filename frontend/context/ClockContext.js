import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { getLocalDate } from '../domain/dates';
import { useUser } from './RecordsContext';
import { useServices } from './ServicesContext';
import { useForeground } from './useForeground';

const MINUTE_MS = 60_000;

const NowContext = createContext(null);
const TodayContext = createContext(null);

/** Refreshes the time at the start of every minute, which includes rollover, and on foreground. */
export function ClockProvider({ children }) {
  const { clock } = useServices();
  const { dayStartTime } = useUser();
  const [now, setNow] = useState(() => clock.now());
  const refreshTime = useCallback(() => setNow(clock.now()), [clock]);

  useEffect(() => {
    const timer = setTimeout(refreshTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, refreshTime]);
  useForeground(refreshTime);

  return (
    <TodayContext value={getLocalDate(now, dayStartTime)}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}

/** Returns the time to the minute, for display. Stamp records with `clock.now()` instead. */
export function useNow() {
  return useContext(NowContext);
}

/** Returns the member's date as YYYY-MM-DD. */
export function useToday() {
  return useContext(TodayContext);
}
