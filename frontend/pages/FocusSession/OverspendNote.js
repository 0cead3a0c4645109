import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useUser } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { findOverspend } from '../../domain/focusSessions';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { useRecoveryActions } from '../../hooks/useRecoveryActions';
import { useTodayItems } from '../../hooks/useTodayItems';

/** One line, with the member's own recovery action, when task costs more than remains. It blocks nothing. */
export function OverspendNote({ task }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { zone } = useCurrentZone();
  const completions = useTodayItems('taskCompletion').filter(({ taskId }) => taskId !== task.id);
  const overspend = findOverspend(task, useUser().loadBudget[zone], completions);
  const [cautionAction] = useRecoveryActions('Caution');
  const [stopAction] = useRecoveryActions('Stop');
  if (!overspend) return null;

  const action = zone === 'Stop' ? (stopAction ?? cautionAction) : (cautionAction ?? stopAction);
  return (
    <Card tone="Caution">
      <Text variant="secondary" color={colors.tones.Caution.text}>
        {t(action ? 'focus.overspendWithAction' : 'focus.overspend', {
          load: t('tasks.loadCost', { count: overspend.loadCost }),
          remaining: overspend.remainingLoad,
          action: action?.text,
        })}
      </Text>
    </Card>
  );
}
