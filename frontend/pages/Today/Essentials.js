import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Checkbox } from '../../components/inputs/Checkbox';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTaskSubtitle } from '../../components/tasks/useTaskSubtitle';
import { useToday } from '../../context/ClockContext';
import { useItem, useItems } from '../../context/RecordsContext';
import { listEssentials } from '../../domain/dayPlan';
import { getCompletionId } from '../../domain/tasks';
import { useCompleteTask } from '../../hooks/useCompleteTask';
import { useReopenTask } from '../../hooks/useReopenTask';

function EssentialRow({ task }) {
  const completeTask = useCompleteTask();
  const reopenTask = useReopenTask();
  const completion = useItem('taskCompletion', getCompletionId(task.id, useToday()));
  const toggleTask = () => (completion ? reopenTask(completion) : completeTask(task));
  return (
    <ListRow
      leading={<Checkbox label={task.title} isChecked={Boolean(completion)} onPress={toggleTask} />}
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
