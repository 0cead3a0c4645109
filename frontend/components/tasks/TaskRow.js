import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadCost, isEssentialTask } from '../../domain/tasks';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import { TaskCheckbox } from './TaskCheckbox';
import { useTaskSubtitle } from './useTaskSubtitle';

/** An open task in a ListCard. The checkbox completes it and the text opens the editor. */
export const TaskRow = memo(function TaskRow({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeTask = useCompleteTask();
  const subtitle = useTaskSubtitle(task);
  return (
    <ListRow
      leading={<TaskCheckbox label={task.title} onPress={() => completeTask(task)} />}
      title={task.title}
      titleLineCount={4}
      subtitle={subtitle}
      trailing={
        isEssentialTask(task) ? (
          <Chip label={t('tasks.essential')} />
        ) : (
          <Chip
            label={t('tasks.loadCost', { count: getLoadCost(task) })}
            tone={task.load === 'high' ? 'Caution' : 'GO'}
          />
        )
      }
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );
});
