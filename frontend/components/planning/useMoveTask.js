import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { getTaskQuadrant, moveTask } from '../../domain/matrix';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { showToast } from '../toast';
import { useQuadrants } from './useQuadrants';

/** Returns a stable function of (task, quadrantId) that moves the task and offers Undo. */
export function useMoveTask() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { write } = useRecordWriter();
  const quadrants = useQuadrants();
  const playTap = useHaptics();

  return useCallback(
    async (task, quadrantId) => {
      const source = getTaskQuadrant(task);
      if (source.id === quadrantId) return;
      playTap();
      if (!(await write(moveTask(task, quadrants[quadrantId])))) return;
      showToast({
        message: t('matrix.moved', { quadrant: quadrants[quadrantId].name }),
        actionLabel: t('common.undo'),
        onAction() {
          const currentTask = store.getItem('task', task.id);
          if (currentTask) write(moveTask(currentTask, source));
        },
      });
    },
    [playTap, store, write, quadrants, t],
  );
}
