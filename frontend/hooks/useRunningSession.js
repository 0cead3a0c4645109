import { useNow } from '../context/ClockContext';
import { useItems, useUser } from '../context/RecordsContext';
import { findRunningSession } from '../domain/focusSessions';

/** Returns the running focus session as `{ session, task }`, or undefined. */
export function useRunningSession() {
  return findRunningSession(useItems('focusSession'), useItems('task'), useNow(), useUser().dayStartTime);
}
