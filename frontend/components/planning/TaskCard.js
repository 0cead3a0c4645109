import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/ClockContext';
import { useTheme } from '../../context/ThemeContext';
import { getTaskQuadrant, getTaskState } from '../../domain/matrix';
import { formatRelativeDate } from '../../locales/formatDates';
import { RADIUS, SPACING } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { TaskCheckbox } from '../tasks/TaskCheckbox';
import { useTaskSubtitle } from '../tasks/useTaskSubtitle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useMoveTask } from './useMoveTask';
import { useQuadrants } from './useQuadrants';
import { useToggleTask } from './useToggleTask';

/** Says when a task was done or is next due. It is empty for a task that can be done now. */
function describeState(task, today, t) {
  if (task.status === 'done') {
    return task.lastDoneDate && t('matrix.doneOn', { date: formatRelativeDate(task.lastDoneDate, today) });
  }
  const state = getTaskState(task, today);
  const hasNextDate = state !== 'actionable' && task.dueDate > today;
  if (!hasNextDate) return '';
  const date = formatRelativeDate(task.dueDate, today);
  return t(state === 'done' ? 'matrix.doneUntil' : 'matrix.nextOn', { date });
}

/**
 * A task in any state. A screen reader moves it through the title's accessibility actions.
 * @param isCompact fits half the page's width, and has no Move button
 * @param onMoveRequest receives the task's id when Move is pressed
 * @param longPressProps `onLongPress` and `delayLongPress` for the checkbox and the title
 */
export const TaskCard = memo(function TaskCard({ task, isCompact, onMoveRequest, longPressProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const quadrants = useQuadrants();
  const moveTask = useMoveTask();
  const { isDone, toggleTask } = useToggleTask(task);
  const subtitle = useTaskSubtitle(task);
  const caption = describeState(task, today, t) || (!isCompact && !isDone && subtitle);
  const moveActions = Object.values(quadrants)
    .filter(({ id }) => task.status === 'open' && id !== getTaskQuadrant(task).id)
    .map(({ id, name }) => ({ name: id, label: t('matrix.moveAction', { quadrant: name }) }));

  return (
    <View
      style={[
        styles.card,
        !isCompact && styles.wideCard,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <TaskCheckbox
        label={task.title}
        isChecked={isDone}
        size={isCompact ? 26 : 30}
        disabled={!toggleTask}
        onPress={toggleTask}
        style={styles.checkbox}
        {...longPressProps}
      />
      <Touchable
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => moveTask(task, nativeEvent.actionName)}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={[styles.text, isCompact && styles.compactText]}
        {...longPressProps}
      >
        <Text
          variant={isCompact ? 'secondary' : 'bodyStrong'}
          color={isDone ? colors.textSecondary : colors.text}
          numberOfLines={isCompact ? 3 : 4}
        >
          {task.title}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </Touchable>
      {!isCompact && onMoveRequest && (
        <IconButton
          icon="arrow-all"
          label={t('matrix.moveTask', { title: task.title })}
          color={colors.textSecondary}
          variant="plain"
          onPress={() => onMoveRequest(task.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.tile },
  wideCard: { gap: SPACING.tiny, padding: SPACING.tiny, borderWidth: 1, borderRadius: RADIUS.option },
  checkbox: { alignItems: 'center' },
  text: { flex: 1, justifyContent: 'center', paddingVertical: 6, paddingRight: SPACING.tiny },
  compactText: { marginLeft: -SPACING.tiny },
});
