import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useItem } from '../../context/RecordsContext';
import { toDateString, toTimeOfDay } from '../../domain/dates';
import { countDoneSteps } from '../../domain/steps';
import { getCompletionId, isEssentialTask } from '../../domain/tasks';
import { formatDate, formatRelativeDate } from '../../locales/formatDates';
import { describeSchedule } from './describeSchedule';

/** Returns the task's schedule, or when an essential was last done, followed by the progress of its steps. */
export function useTaskSubtitle(task) {
  const { t } = useTranslation();
  const today = useToday();
  const { lastDoneDate, steps = [] } = task;
  const doneCount = countDoneSteps(steps);
  // This subscribes to one completion, so that completing another task renders nothing here.
  const lastCompletion = useItem('taskCompletion', getCompletionId(task.id, lastDoneDate));

  function describeLastDone() {
    const date = formatRelativeDate(lastDoneDate, today);
    if (!lastCompletion) return t('tasks.lastDone', { date });
    // After midnight, lastDoneDate can be the previous date, which with the time would be 24 hours early.
    const calendarDate = toDateString(lastCompletion.at);
    const isUnambiguous = lastDoneDate === calendarDate || lastDoneDate === today;
    return t('tasks.lastDoneAt', {
      date: isUnambiguous ? date : formatDate(calendarDate, 'dayMonth'),
      time: toTimeOfDay(lastCompletion.at),
    });
  }

  return [
    isEssentialTask(task) && lastDoneDate ? describeLastDone() : describeSchedule(task, today, t),
    steps.length > 0 &&
      t(doneCount > 0 ? 'tasks.stepProgress' : 'tasks.stepCount', { doneCount, count: steps.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}
