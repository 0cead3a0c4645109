import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useItem } from '../../context/RecordsContext';
import { saveItem } from '../../domain/changes';
import { getTaskState } from '../../domain/matrix';
import { isRecurring } from '../../domain/recurrence';
import { getCompletionId, reopenWithoutCompletion } from '../../domain/tasks';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useReopenTask } from '../../hooks/useReopenTask';

/** Returns `isDone`, and the checkbox's `toggleTask`, which is null for a routine that was done before today. */
export function useToggleTask(task) {
  const { t } = useTranslation();
  const { writeWithUndo } = useRecordWriter();
  const completeTask = useCompleteTask();
  const reopenTask = useReopenTask();
  const today = useToday();
  const completion = useItem('taskCompletion', getCompletionId(task.id, today));

  function reopenWithUndo() {
    return writeWithUndo({
      changes: reopenWithoutCompletion(task, today),
      undoChanges: [saveItem('task', task)],
      message: t('matrix.reopened', { title: task.title }),
    });
  }

  if (completion) return { isDone: true, toggleTask: () => reopenTask(completion) };
  if (getTaskState(task, today) !== 'done') return { isDone: false, toggleTask: () => completeTask(task) };
  const canUntick = !isRecurring(task) || task.lastDoneDate === today;
  return { isDone: true, toggleTask: canUntick ? reopenWithUndo : null };
}
