import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useSession } from '../../context/SessionContext';
import { backdateChange, deleteItem, saveItem } from '../../domain/changes';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/**
 * Returns a function that stores imported tasks, offers Undo, and resolves with whether it succeeded.
 * Another phone may have imported and edited the same ids, so neither write replaces that phone's versions.
 */
export function useAddTasks() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { write } = useRecordWriter();

  function removeTasks(tasks) {
    const ownTasks = tasks.filter(({ id, createdAt }) => store.getItem('task', id)?.createdAt === createdAt);
    return write(ownTasks.map(({ id }) => backdateChange(deleteItem('task', id))));
  }

  return async function addTasks(tasks) {
    if (!(await write(tasks.map((task) => backdateChange(saveItem('task', task)))))) return false;
    showToast({
      message: t('todoist.added', { count: tasks.length }),
      actionLabel: t('common.undo'),
      onAction: () => removeTasks(tasks),
    });
    return true;
  };
}
