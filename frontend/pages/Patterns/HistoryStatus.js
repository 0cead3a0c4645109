import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note } from '../../components/Note';

/** Says that history is loading or unreadable. status is that of useHistory. */
export function HistoryStatus({ status }) {
  const { t } = useTranslation();
  if (status === 'loaded') return null;
  return (
    <View aria-live="polite">
      {status === 'loading' ? (
        <Note icon="timer-sand" text={t('patterns.loading')} />
      ) : (
        <Note icon="alert-circle-outline" text={t('storage.historyFailed')} />
      )}
    </View>
  );
}
