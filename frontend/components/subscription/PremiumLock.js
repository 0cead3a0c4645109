import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

/** Stands in for a premium tool on the free tier. Props are those of EmptyState. */
export function PremiumLock(emptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('subscription.seePlus'), onPress: () => navigation.navigate('Paywall') };
  return <EmptyState {...emptyStateProps} action={action} />;
}
