import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Button } from '../Button';
import { PurchaseNotice } from './PurchaseNotice';

/** Shows the `outcome` of usePurchase. One that needs a sign-in offers it, and ends with it. */
export function PurchaseOutcome({ outcome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useSession();
  const needsSignIn = outcome === 'signInRequired';
  if (!outcome || (needsSignIn && !session?.isExpired)) return null;
  return (
    <PurchaseNotice text={t(`subscription.outcomes.${outcome}`)}>
      {needsSignIn && (
        <Button
          isSmall
          variant="inverse"
          label={t('syncStatus.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </PurchaseNotice>
  );
}
