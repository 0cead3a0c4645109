import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

export function ReminderEffects() {
  const { notifications } = useServices();
  useEffect(() => {
    notifications.configure();
  }, [notifications]);
  return null;
}
