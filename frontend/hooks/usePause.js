import { useToday } from '../context/ClockContext';
import { useUser } from '../context/RecordsContext';
import { isPausedOn } from '../domain/pause';
import { useRecordWriter } from './useRecordWriter';

/** `pauseUntil(null)` pauses until `resume()`, which ends the pause as if its date had come. */
export function usePause() {
  const { updateUser } = useRecordWriter();
  const user = useUser();
  const today = useToday();
  return {
    isPaused: isPausedOn(user, today),
    pausedUntil: user.pausedUntil,
    pauseUntil: (pausedUntil) => updateUser({ isPaused: true, pausedUntil }),
    resume: () => updateUser({ pausedUntil: today }),
  };
}
