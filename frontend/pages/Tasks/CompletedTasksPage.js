import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Note } from '../../components/Note';
import { useHistory } from '../../context/RecordsContext';
import { listCompletedTasks } from '../../domain/matrix';
import { SearchableTaskList } from './SearchableTaskList';

/** Lists every completed one-off task, or those of the `projectId` in `route.params`. */
export function CompletedTasksPage({ route }) {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  const { items, status } = useHistory('task');
  const tasks = useMemo(
    () => listCompletedTasks(items.filter((task) => !projectId || task.projectId === projectId)),
    [items, projectId],
  );

  const emptyState = (
    <EmptyState
      icon="check-circle-outline"
      title={t('taskSearch.completedEmptyTitle')}
      message={t('taskSearch.completedEmptyMessage')}
    />
  );

  return (
    <Page isScrollable={false} header={<PageHeader title={t('matrix.completedList')} />}>
      <SearchableTaskList
        tasks={tasks}
        notice={status === 'error' && <Note text={t('storage.historyFailed')} />}
        emptyState={status === 'loaded' ? emptyState : null}
      />
    </Page>
  );
}
