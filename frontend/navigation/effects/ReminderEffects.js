import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { toTimeOfDay } from '../../domain/dates';
import { createSnooze } from '../../domain/reminders';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useReminderSchedule } from './useReminderSchedule';

function useReminderResponses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications, clock } = useServices();
  const { setLocalValues } = useRecordWriter();
  const { onboardingCompleted } = useUser();

  useEffect(() => {
    async function snoozeReminder(id, kind) {
      const reminderSnooze = createSnooze(kind, clock.now());
      // Android leaves a notification in the list after its action is used.
      notifications.dismiss(id);
      if (await setLocalValues({ reminderSnooze })) {
        showToast({ message: t('reminders.snoozed', { time: toTimeOfDay(new Date(reminderSnooze.until)) }) });
      }
    }

    return notifications.onResponse(({ id, data, action }) => {
      if (!onboardingCompleted || !data.checkInKind) return;
      if (action === 'snooze') snoozeReminder(id, data.checkInKind);
      else navigation.navigate('CheckIn', { kind: data.checkInKind });
    });
  }, [notifications, clock, navigation, setLocalValues, onboardingCompleted, t]);
}

export function ReminderEffects() {
  const { notifications } = useServices();
  const isSignedOut = useSession().status === 'signedOut';

  useEffect(() => {
    notifications.configure();
  }, [notifications]);

  useEffect(() => {
    if (isSignedOut) notifications.dismissAll();
  }, [notifications, isSignedOut]);

  useReminderSchedule();
  useReminderResponses();
  return null;
}
