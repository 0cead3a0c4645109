import { useTranslation } from 'react-i18next';
import { useSubscription } from '../../hooks/useSubscription';
import { LinkRow } from './LinkRow';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const { status } = useSubscription();
  return (
    <LinkRow
      routeName="Subscription"
      icon="star-four-points-outline"
      tone="Caution"
      title={t('more.plus')}
      subtitle={t(`more.plusStatus.${status}`)}
    />
  );
}
