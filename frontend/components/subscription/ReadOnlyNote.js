import { useTranslation } from 'react-i18next';
import { useSubscription } from '../../hooks/useSubscription';
import { Note } from '../Note';

/** Says why editing is off. It shows only while the subscription is expired. */
export function ReadOnlyNote() {
  const { t } = useTranslation();
  return (
    useSubscription().status === 'expired' && <Note icon="lock-outline" text={t('subscription.readOnly')} />
  );
}
