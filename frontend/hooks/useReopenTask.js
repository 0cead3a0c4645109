import { useCallback } from 'react';
import { useSession } from '../context/SessionContext';
import { restoreSteps } from '../domain/steps';
import { undoCompletion } from '../domain/tasks';
import { useRecordWriter } from './useRecordWriter';
import { useStepBackup } from './useStepBackup';

/** Returns a stable function that deletes a completion and restores its task's dates and steps. */
export function useReopenTask() {
  const { store } = useSession();
  const { write } = useRecordWriter();
  const { getPreviousSteps } = useStepBackup();

  return useCallback(
    (completion) => {
      const task = store.getItem('task', completion.taskId);
      const restoredTask = task && { ...task, steps: restoreSteps(task.steps, getPreviousSteps(completion)) };
      return write(undoCompletion(completion, restoredTask));
    },
    [store, write, getPreviousSteps],
  );
}
