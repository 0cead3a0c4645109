import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { describeSchedule } from '../../components/tasks/describeSchedule';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { isRecurring } from '../../domain/recurrence';
import { formatDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';

/** Spells the date out with its year, so that the member can check how it was read. */
function describeTask(task, today, t) {
  const date = task.dueDate && formatDate(task.dueDate, 'dayMonthYear');
  return [
    isRecurring(task) && describeSchedule(task, today, t),
    date && t(isRecurring(task) ? 'todoist.nextDate' : 'tasks.due', { date }),
    task.steps && t('todoist.stepCount', { count: task.steps.length }),
    task.notes && t('todoist.hasNotes'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A task as it will be added, with what could not be applied. */
export function EntryRow({ task, remarks }) {
  const { t } = useTranslation();
  const { tones } = useTheme().colors;
  const details = describeTask(task, useToday(), t);
  const messages = new Set(remarks.map(({ code, ...values }) => t(`todoist.remarks.${code}`, values)));
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
          {task.title}
        </Text>
        {task.urgent && <Chip tone="GO" icon="lightning-bolt-outline" label={t('tasks.urgency.urgent')} />}
      </View>
      {Boolean(details) && <Text variant="caption">{details}</Text>}
      {[...messages].map((message) => (
        <Text key={message} variant="secondary" color={tones.Caution.text}>
          {message}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, minHeight: 58, paddingVertical: SPACING.gap },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
  title: { flex: 1, minWidth: '60%' },
});
