import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useSession } from '../../context/SessionContext';
import { saveItem } from '../../domain/changes';
import { getTaskState, reopenEarlierTask } from '../../domain/matrix';
import { isRecurring } from '../../domain/recurrence';
import { getCompletionId } from '../../domain/tasks';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useReopenTask } from '../../hooks/useReopenTask';

/** Returns `isDone`, and the checkbox's `toggleTask`, which is null for a routine that was done before today. */
export function useToggleTask(task) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { writeWithUndo } = useRecordWriter();
  const completeTask = useCompleteTask();
  const reopenTask = useReopenTask();
  const today = useToday();

  function untickTask() {
    const completion = store.getItem('taskCompletion', getCompletionId(task.id, today));
    if (completion) return reopenTask(completion);
    return writeWithUndo({
      changes: reopenEarlierTask(task),
      undoChanges: [saveItem('task', task)],
      message: t('matrix.reopened', { title: task.title }),
    });
  }

  if (getTaskState(task, today) !== 'done') return { isDone: false, toggleTask: () => completeTask(task) };
  const canUntick = !isRecurring(task) || task.lastDoneDate === today;
  return { isDone: true, toggleTask: canUntick ? untickTask : null };
}
