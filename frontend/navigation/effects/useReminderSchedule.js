import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useNow } from '../../context/ClockContext';
import { useItems, useLocalValue, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useForeground } from '../../context/useForeground';
import { buildReminders, isReminderId } from '../../domain/reminders';
import { createSerialQueue } from '../../storage/serialQueue';

/** Makes reminders the only scheduled check-in reminders. Other features' notifications stay. */
async function replaceReminders(notifications, reminders, content) {
  const allowedReminders = (await notifications.getPermission()) === 'granted' ? reminders : [];
  for (const id of (await notifications.listScheduledIds()).filter(isReminderId)) {
    if (!allowedReminders.some((reminder) => reminder.id === id)) await notifications.cancel(id);
  }
  for (const { id, kind, at, hours, minutes } of allowedReminders) {
    const notification = { id, ...content, data: { checkInKind: kind }, canSnooze: true };
    if (at) await notifications.scheduleAt({ ...notification, date: new Date(at) });
    else await notifications.scheduleDaily({ ...notification, hours, minutes });
  }
}

/** Keeps the phone's scheduled reminders equal to the account's, and cancels them while signed out. */
export function useReminderSchedule() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { isMuted } = useTheme();
  // Without readable storage the opt-in is unknown, so the existing schedule stays.
  const isOptInKnown = useSession().status !== 'storageError';
  const isEnabled = useLocalValue('remindersEnabled');
  const inputs = {
    user: useUser(),
    snooze: useLocalValue('reminderSnooze'),
    checkIns: useItems('checkIn'),
    now: useNow(),
  };
  // Serialized, so that the effect runs only when the reminders differ and not every minute.
  const remindersJson = JSON.stringify(isEnabled ? buildReminders(inputs) : []);
  const [enqueue] = useState(createSerialQueue);

  const updateSchedule = useCallback(() => {
    if (!isOptInKnown) return;
    const content = { title: t('reminders.title'), body: t('reminders.body'), isSilent: isMuted };
    enqueue(() => replaceReminders(notifications, JSON.parse(remindersJson), content)).catch(() =>
      showToast({ message: t('reminders.failed'), isError: true }),
    );
  }, [notifications, enqueue, isOptInKnown, remindersJson, isMuted, t]);

  useEffect(updateSchedule, [updateSchedule]);
  // The permission can change in the phone's settings.
  useForeground(updateSchedule);
}
