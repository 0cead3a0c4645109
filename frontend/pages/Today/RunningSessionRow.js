import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../context/ClockContext';
import { toTimeOfDay } from '../../domain/dates';
import { useRunningSession } from '../../hooks/useRunningSession';

/** The way back to a focus session that is running. */
export function RunningSessionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const runningSession = useRunningSession();
  if (!runningSession) return null;

  const { timerEndsAt } = runningSession.session;
  const isTimerRunning = Boolean(timerEndsAt) && new Date(timerEndsAt) > now;
  return (
    <ListCard>
      <ListRow
        icon={isTimerRunning ? 'timer-sand' : 'play'}
        title={t('focus.continueTask', { title: runningSession.task.title })}
        titleLineCount={2}
        subtitle={isTimerRunning && t('focus.timerEndsAt', { time: toTimeOfDay(timerEndsAt) })}
        onPress={() => navigation.navigate('FocusSession')}
      />
    </ListCard>
  );
}
