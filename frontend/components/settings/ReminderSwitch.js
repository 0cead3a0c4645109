import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/ClockContext';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { formatRelativeDate } from '../../locales/formatDates';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { SwitchRow } from '../inputs/Switch';
import { Note } from '../Note';
import { Text } from '../Text';

/** The opt-in to reminders, which belongs to this phone and account, with the reason why none would arrive. */
export function ReminderSwitch() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { setLocalValues } = useRecordWriter();
  const { isMuted } = useTheme();
  const { pausedUntil } = useUser();
  const today = useToday();
  const status = useReminderStatus();
  useChangeAnnouncement(status === 'blocked' ? t('reminders.blockedTitle') : '');

  async function changeOptIn(remindersEnabled) {
    if (remindersEnabled) await notifications.requestPermission();
    await setLocalValues({ remindersEnabled, reminderSnooze: undefined });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('reminders.switch')}
          subtitle={t('reminders.switchDetail')}
          value={status !== 'off'}
          onChange={changeOptIn}
        />
      </ListCard>
      {status === 'blocked' && (
        <Card tone="Caution">
          <Text variant="bodyStrong">{t('reminders.blockedTitle')}</Text>
          <Text>{t('reminders.blockedMessage')}</Text>
          <Button
            variant="inverse"
            label={t('reminders.openSettings')}
            onPress={() => notifications.openSystemSettings()}
          />
        </Card>
      )}
      {status === 'paused' && (
        <Note
          icon="pause-circle-outline"
          text={
            pausedUntil
              ? t('reminders.pausedUntil', { date: formatRelativeDate(pausedUntil, today) })
              : t('reminders.paused')
          }
        />
      )}
      {status === 'on' && isMuted && <Note icon="volume-off" text={t('reminders.muted')} />}
    </>
  );
}
