import { useTranslation } from 'react-i18next';
import { toTimeOfDay } from '../../domain/dates';
import { useReopenTask } from '../../hooks/useReopenTask';
import { useTodayItems } from '../../hooks/useTodayItems';
import { ListCard } from '../Card';
import { Collapsible } from '../Collapsible';
import { ListRow } from '../ListRow';
import { TaskCheckbox } from './TaskCheckbox';

/** Today's completions, collapsed to their count. Unticking one reopens its task. */
export function DoneTodaySummary() {
  const { t } = useTranslation();
  const reopenTask = useReopenTask();
  const completions = useTodayItems('taskCompletion');
  if (completions.length === 0) return null;

  return (
    <Collapsible icon="check-circle" title={t('tasks.doneToday', { count: completions.length })}>
      <ListCard>
        {completions.map((completion) => (
          <ListRow
            key={completion.id}
            leading={
              <TaskCheckbox label={completion.title} isChecked onPress={() => reopenTask(completion)} />
            }
            title={completion.title}
            titleLineCount={4}
            subtitle={toTimeOfDay(completion.at)}
          />
        ))}
      </ListCard>
    </Collapsible>
  );
}
