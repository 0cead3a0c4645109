import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note } from '../../components/Note';

/** The icon and text of each useHistory status other than 'loaded'. */
export const HISTORY_STATUSES = {
  loading: { icon: 'timer-sand', textKey: 'patterns.loading' },
  error: { icon: 'alert-circle-outline', textKey: 'storage.historyFailed' },
};

/** Says that history is loading or unreadable. status is that of useHistory. */
export function HistoryStatus({ status }) {
  const { t } = useTranslation();
  if (status === 'loaded') return null;
  const { icon, textKey } = HISTORY_STATUSES[status];
  return (
    <View aria-live="polite">
      <Note icon={icon} text={t(textKey)} />
    </View>
  );
}
