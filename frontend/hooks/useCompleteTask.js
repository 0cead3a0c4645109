import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { completeTask, createCompletion, undoCompletion } from '../domain/tasks';
import { useHaptics } from './useHaptics';
import { useRecordWriter } from './useRecordWriter';
import { useStepBackup } from './useStepBackup';

/** Returns a stable function that completes a task for today and offers Undo. */
export function useCompleteTask() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { writeWithUndo } = useRecordWriter();
  const playTap = useHaptics();
  const { backUpSteps } = useStepBackup();
  const today = useToday();

  return useCallback(
    (task) => {
      playTap();
      const now = clock.now();
      backUpSteps([task], today);
      return writeWithUndo({
        changes: completeTask(task, today, now),
        undoChanges: undoCompletion(createCompletion(task, today, now), task),
        message: t('tasks.completed', { title: task.title }),
      });
    },
    [playTap, clock, writeWithUndo, backUpSteps, today, t],
  );
}
