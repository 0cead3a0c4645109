import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useForeground } from '../../context/useForeground';
import { useRunningSession } from '../../hooks/useRunningSession';
import { createSerialQueue } from '../../storage/serialQueue';

const NOTIFICATION_ID = 'focus-timer';

/** Keeps one notification scheduled for the end of the running session's timer. It never names the task. */
function useTimerNotification() {
  const { t } = useTranslation();
  const { notifications, clock } = useServices();
  const { isMuted } = useTheme();
  const timerEndsAt = useRunningSession()?.session.timerEndsAt;
  const [enqueue] = useState(createSerialQueue);

  const updateSchedule = useCallback(() => {
    async function replaceNotification() {
      if (!timerEndsAt) return notifications.cancel(NOTIFICATION_ID);
      const date = new Date(timerEndsAt);
      if ((await notifications.getPermission()) !== 'granted' || date <= clock.now()) return undefined;
      return notifications.scheduleAt({
        id: NOTIFICATION_ID,
        date,
        title: t('focus.notification.title'),
        body: t('focus.notification.body'),
        data: { isFocusTimer: true },
        isSilent: isMuted,
      });
    }
    enqueue(replaceNotification).catch(() =>
      showToast({ message: t('focus.notification.failed'), isError: true }),
    );
  }, [notifications, clock, enqueue, timerEndsAt, isMuted, t]);

  useEffect(updateSchedule, [updateSchedule]);
  // The permission can change in the phone's settings.
  useForeground(updateSchedule);
}

export function FocusEffects() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { onboardingCompleted } = useUser();

  useTimerNotification();
  useEffect(
    () =>
      notifications.onResponse(({ data }) => {
        if (onboardingCompleted && data.isFocusTimer) navigation.navigate('FocusSession');
      }),
    [notifications, navigation, onboardingCompleted],
  );
  return null;
}
