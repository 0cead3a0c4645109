import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { completeTask, createCompletion } from '../domain/tasks';
import { useHaptics } from './useHaptics';
import { useRecordWriter } from './useRecordWriter';
import { useReopenTask } from './useReopenTask';
import { useStepBackup } from './useStepBackup';

/** Returns a stable function that completes a task for today and offers Undo. */
export function useCompleteTask() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { write } = useRecordWriter();
  const reopenTask = useReopenTask();
  const playTap = useHaptics();
  const { backUpSteps } = useStepBackup();
  const today = useToday();

  return useCallback(
    async (task) => {
      playTap();
      const now = clock.now();
      backUpSteps([task], today);
      if (!(await write(completeTask(task, today, now)))) return false;
      showToast({
        message: t('tasks.completed', { title: task.title }),
        actionLabel: t('common.undo'),
        onAction: () => reopenTask(createCompletion(task, today, now)),
      });
      return true;
    },
    [playTap, clock, write, reopenTask, backUpSteps, today, t],
  );
}
