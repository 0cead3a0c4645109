import { useCallback, useEffect, useState } from 'react';
import { useToday } from '../context/ClockContext';
import { useLocalValue, useUser } from '../context/RecordsContext';
import { useServices } from '../context/ServicesContext';
import { useForeground } from '../context/useForeground';
import { isPausedOn } from '../domain/pause';

/** Returns 'off', 'blocked' (opted in without the phone's permission), 'paused' or 'on'. */
export function useReminderStatus() {
  const { notifications } = useServices();
  const isEnabled = useLocalValue('remindersEnabled');
  const isPaused = isPausedOn(useUser(), useToday());
  const [isBlocked, setIsBlocked] = useState(false);

  const refreshPermission = useCallback(() => {
    if (isEnabled) notifications.getPermission().then((permission) => setIsBlocked(permission !== 'granted'));
  }, [notifications, isEnabled]);
  useEffect(refreshPermission, [refreshPermission]);
  useForeground(refreshPermission);

  if (!isEnabled) return 'off';
  if (isBlocked) return 'blocked';
  return isPaused ? 'paused' : 'on';
}
