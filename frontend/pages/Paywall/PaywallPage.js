import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { PlusOffer } from '../../components/subscription/PlusOffer';
import { useSubscription } from '../../hooks/useSubscription';

export function PaywallPage({ navigation }) {
  const isActive = useSubscription().status === 'active';

  useFocusEffect(
    useCallback(() => {
      if (isActive) navigation.goBack();
    }, [isActive, navigation]),
  );

  return <PlusOffer />;
}
