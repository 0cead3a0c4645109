import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { useRecordWriter } from './useRecordWriter';

/**
 * Completing a routine resets its steps. This keeps one date's previous steps on the phone,
 * so that unticking the routine restores them.
 */
export function useStepBackup() {
  const { store } = useSession();
  const { setLocalValues } = useRecordWriter();

  return useMemo(() => {
    function getStepsByTaskId(localDate) {
      const backup = store.localValues.get('stepBackup');
      return backup?.localDate === localDate ? backup.stepsByTaskId : {};
    }

    function backUpSteps(tasks, localDate) {
      const entries = tasks.filter(({ steps }) => steps?.length > 0).map(({ id, steps }) => [id, steps]);
      if (entries.length === 0) return;
      const stepsByTaskId = { ...getStepsByTaskId(localDate), ...Object.fromEntries(entries) };
      setLocalValues({ stepBackup: { localDate, stepsByTaskId } });
    }

    return { backUpSteps, getPreviousSteps: ({ taskId, localDate }) => getStepsByTaskId(localDate)[taskId] };
  }, [store, setLocalValues]);
}
