import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Returns the `{ icon, text }` of a useHistory status, or null when it is 'loaded'. A failure is announced. */
export function useHistoryNotice(status) {
  const { t } = useTranslation();
  const errorText = status === 'error' ? t('storage.historyFailed') : null;
  useAnnouncement(errorText);
  if (errorText) return { icon: 'alert-circle-outline', text: errorText };
  return status === 'loading' ? { icon: 'timer-sand', text: t('patterns.loading') } : null;
}
