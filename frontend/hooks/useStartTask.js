import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { startSession } from '../domain/focusSessions';
import { useRecordWriter } from './useRecordWriter';
import { useRunningSession } from './useRunningSession';

/** Returns a function that starts or continues the session of taskId. It resolves with whether that succeeded. */
export function useStartTask() {
  const { clock, createId } = useServices();
  const { store } = useSession();
  const { write } = useRecordWriter();
  const today = useToday();
  const runningTaskId = useRunningSession()?.task.id;

  return async (taskId) => {
    if (taskId === runningTaskId) return true;
    const sessions = store.listItems('focusSession');
    return write(startSession({ taskId, sessions, uniqueId: createId(), today, now: clock.now() }));
  };
}
