import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { saveItem } from '../../domain/changes';
import { listPastDueTasks } from '../../domain/tasks';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';

export function WelcomeBackCard({ onDismiss }) {
  const { t } = useTranslation();
  const { writeWithUndo } = useRecordWriter();
  const pastDueTasks = listPastDueTasks(useItems('task'), useToday());
  const hasPastDueTasks = pastDueTasks.length > 0;

  async function clearPastDueDates() {
    const isWritten = await writeWithUndo({
      changes: pastDueTasks.map(({ id }) => saveItem('task', { id, dueDate: null })),
      undoChanges: pastDueTasks.map(({ id, dueDate }) => saveItem('task', { id, dueDate })),
      message: t('welcomeBack.cleared'),
    });
    if (isWritten) onDismiss();
  }

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.text}>
          <Text variant="section">{t('welcomeBack.title')}</Text>
          <Text variant="secondary">
            {t(hasPastDueTasks ? 'welcomeBack.pastDueMessage' : 'welcomeBack.message')}
          </Text>
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('welcomeBack.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </View>
      {hasPastDueTasks && (
        <Button variant="tonal" isSmall label={t('welcomeBack.clear')} onPress={clearPastDueDates} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.tiny },
  dismiss: { marginTop: -10, marginRight: -10 },
});
