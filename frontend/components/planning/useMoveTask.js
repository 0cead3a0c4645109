import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getTaskQuadrant, moveTask } from '../../domain/matrix';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useQuadrants } from './useQuadrants';

/** Returns a stable function of (task, quadrantId) that moves the task and offers Undo. */
export function useMoveTask() {
  const { t } = useTranslation();
  const { writeWithUndo } = useRecordWriter();
  const quadrants = useQuadrants();
  const playTap = useHaptics();

  return useCallback(
    async (task, quadrantId) => {
      const source = getTaskQuadrant(task);
      if (source.id === quadrantId) return;
      playTap();
      await writeWithUndo({
        changes: moveTask(task, quadrants[quadrantId]),
        undoChanges: moveTask(task, source),
        message: t('matrix.moved', { quadrant: quadrants[quadrantId].name }),
      });
    },
    [playTap, writeWithUndo, quadrants, t],
  );
}
