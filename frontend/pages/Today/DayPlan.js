import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { DoneTodaySummary } from '../../components/tasks/DoneTodaySummary';
import { TaskList } from '../../components/tasks/TaskList';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { buildDayPlan, omitCompletedTasks } from '../../domain/dayPlan';
import { usePause } from '../../hooks/usePause';
import { useRunningSession } from '../../hooks/useRunningSession';
import { useTodayItems } from '../../hooks/useTodayItems';
import { StartTaskRow } from './StartTaskRow';

/** The tasks that fit zone. Today does not render it in Stop. */
export function DayPlan({ zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useItems('task');
  const completions = useTodayItems('taskCompletion');
  const today = useToday();
  const { isPaused } = usePause();
  const hasRunningSession = Boolean(useRunningSession());
  const { routines, topTasks, deferredTasks } = useMemo(
    () => buildDayPlan(omitCompletedTasks(tasks, completions), zone, today, isPaused),
    [tasks, completions, zone, today, isPaused],
  );
  const addTask = () => navigation.navigate('TaskEditor');

  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="sprout-outline"
        title={t('today.emptyTitle')}
        message={t('today.emptyMessage')}
        action={{ icon: 'plus', label: t('today.addFirstTask'), onPress: addTask }}
      />
    );
  }

  return (
    <>
      {routines.length > 0 && (
        <>
          <SectionHeader title={t('today.routines')} />
          <TaskList tasks={routines} />
        </>
      )}
      <SectionHeader title={t('today.fitsToday')} action={{ label: t('tasks.add'), onPress: addTask }} />
      {topTasks.length > 0 ? (
        <TaskList tasks={topTasks}>{!hasRunningSession && <StartTaskRow task={topTasks[0]} />}</TaskList>
      ) : (
        <Card>
          <Note icon="leaf" text={t('today.nothingFits')} />
        </Card>
      )}
      {deferredTasks.length > 0 && (
        <Collapsible
          icon="flag-outline"
          tone="Caution"
          title={t('today.deferred', { count: deferredTasks.length })}
        >
          <TaskList tasks={deferredTasks} />
        </Collapsible>
      )}
      <DoneTodaySummary />
    </>
  );
}
