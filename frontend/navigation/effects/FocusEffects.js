import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRunningSession } from '../../hooks/useRunningSession';

const NOTIFICATION_ID = 'focus-timer';

/** Keeps one notification scheduled for the end of the running session's timer. It never names the task. */
export function FocusEffects() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications, clock } = useServices();
  const { isMuted } = useTheme();
  const { onboardingCompleted } = useUser();
  const { permission } = useNotificationPermission();
  const timerEndsAt = useRunningSession()?.session.timerEndsAt;

  useEffect(() => {
    if (!timerEndsAt) notifications.cancel(NOTIFICATION_ID);
    else if (permission === 'granted' && new Date(timerEndsAt) > clock.now()) {
      notifications.scheduleAt({
        id: NOTIFICATION_ID,
        date: new Date(timerEndsAt),
        title: t('focus.notification.title'),
        body: t('focus.notification.body'),
        data: { isFocusTimer: true },
        isSilent: isMuted,
      });
    }
  }, [notifications, clock, permission, timerEndsAt, isMuted, t]);

  useEffect(
    () =>
      notifications.onResponse(({ data }) => {
        if (onboardingCompleted && data.isFocusTimer) navigation.navigate('FocusSession');
      }),
    [notifications, navigation, onboardingCompleted],
  );

  return null;
}
