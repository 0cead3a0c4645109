import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { MoveTaskModal } from '../../components/planning/MoveTaskModal';
import { useQuadrants } from '../../components/planning/useQuadrants';
import { SyncNotice } from '../../components/SyncNotice';
import { useToday } from '../../context/ClockContext';
import { useItem, useItems } from '../../context/RecordsContext';
import { listOpenTasks } from '../../domain/matrix';
import { QuickAddModal } from './QuickAddModal';
import { SearchableTaskList } from './SearchableTaskList';

/** Lists every open task, or those of the `quadrantId` or `projectId` in `route.params`. */
export function OpenTasksPage({ route }) {
  const { t } = useTranslation();
  const { quadrantId, projectId } = route.params ?? {};
  const quadrant = useQuadrants()[quadrantId];
  const project = useItem('project', projectId);
  const allTasks = useItems('task');
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const [movingTaskId, setMovingTaskId] = useState(null);

  const sharedFields = useMemo(
    () => ({ ...quadrant?.fields, ...(projectId && { projectId }) }),
    [quadrant, projectId],
  );
  const tasks = useMemo(() => {
    const entries = Object.entries(sharedFields);
    const isListed = (task) => entries.every(([name, value]) => task[name] === value);
    return listOpenTasks(allTasks.filter(isListed), today);
  }, [allTasks, sharedFields, today]);

  return (
    <Page
      isScrollable={false}
      header={<PageHeader title={quadrant?.name ?? project?.title ?? t('taskSearch.allTasks')} />}
      footer={<Button icon="plus" label={t('tasks.add')} onPress={() => setIsAdding(true)} />}
    >
      <SearchableTaskList
        tasks={tasks}
        notice={<SyncNotice />}
        emptyState={
          <EmptyState
            icon={quadrant?.icon ?? 'sprout-outline'}
            tone={quadrant?.tone}
            title={t('taskSearch.emptyTitle')}
            message={t('taskSearch.emptyMessage')}
          />
        }
        onMoveRequest={setMovingTaskId}
      />
      <MoveTaskModal taskId={movingTaskId} onClose={() => setMovingTaskId(null)} />
      <QuickAddModal visible={isAdding} onClose={() => setIsAdding(false)} initialFields={sharedFields} />
    </Page>
  );
}
