import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToggleTask } from '../../components/planning/useToggleTask';
import { SectionHeader } from '../../components/SectionHeader';
import { TaskCheckbox } from '../../components/tasks/TaskCheckbox';
import { useTaskSubtitle } from '../../components/tasks/useTaskSubtitle';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { listEssentials } from '../../domain/dayPlan';

function EssentialRow({ task }) {
  const { isDone, toggleTask } = useToggleTask(task);
  return (
    <ListRow
      leading={<TaskCheckbox label={task.title} isChecked={isDone} onPress={toggleTask} />}
      title={task.title}
      subtitle={useTaskSubtitle(task)}
    />
  );
}

/** The essentials in Stop. One that is done stays listed, so that the member can see that it was. */
export function Essentials() {
  const { t } = useTranslation();
  const essentials = listEssentials(useItems('task'), useToday());
  if (essentials.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('today.essentials')} />
      <ListCard>
        {essentials.map((task) => (
          <EssentialRow key={task.id} task={task} />
        ))}
      </ListCard>
    </>
  );
}
