import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TaskCard } from '../../components/planning/TaskCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { listOpenTasks } from '../../domain/matrix';
import { useSubscription } from '../../hooks/useSubscription';

const SHOWN_TASK_COUNT = 5;

/** A project's first open tasks. Tasks are free, so they can be ticked and edited after the subscription ends. */
export function LinkedTasks({ summary: { project, tasks } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useSubscription();
  const openTasks = listOpenTasks(tasks, useToday());
  const completedCount = tasks.length - openTasks.length;
  const projectId = project.id;
  if (!canEdit && tasks.length === 0) return null;

  const addAction = {
    label: t('tasks.add'),
    onPress: () => navigation.navigate('TaskEditor', { initialFields: { projectId } }),
  };

  return (
    <>
      <SectionHeader title={t('projects.linkedTasks')} action={canEdit && addAction} />
      {tasks.length === 0 && <Text variant="secondary">{t('projects.noTasks')}</Text>}
      {openTasks.slice(0, SHOWN_TASK_COUNT).map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      {openTasks.length > SHOWN_TASK_COUNT && (
        <Button
          variant="link"
          isSmall
          label={t('matrix.seeAll', { count: openTasks.length })}
          onPress={() => navigation.navigate('OpenTasks', { projectId })}
        />
      )}
      {completedCount > 0 && (
        <Button
          variant="quiet"
          isSmall
          icon="history"
          label={t('projects.tasksDone', { count: completedCount })}
          onPress={() => navigation.navigate('CompletedTasks', { projectId })}
        />
      )}
    </>
  );
}
