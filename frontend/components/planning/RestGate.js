import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentZone } from '../../hooks/useCurrentZone';
import { ZONE_ICONS } from '../../styles/icons';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Page } from '../layout/Page';
import { TabHeader } from '../layout/TabHeader';

/** In Stop, replaces a tab's children with a rest state until the member asks for them. A new Stop check-in hides them again. */
export function RestGate({ tabTitle, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zone, checkIn } = useCurrentZone();
  const [overriddenCheckInId, setOverriddenCheckInId] = useState(null);
  if (zone !== 'Stop' || checkIn.id === overriddenCheckInId) return children;

  return (
    <Page isTab header={<TabHeader title={tabTitle} subtitle={t('restGate.subtitle')} />}>
      <EmptyState
        icon={ZONE_ICONS.Stop}
        tone="Stop"
        title={title}
        message={t('restGate.message')}
        action={{
          icon: 'lifebuoy',
          label: t('restGate.openSupport'),
          onPress: () => navigation.navigate('Support'),
        }}
      />
      <Button variant="quiet" label={t('restGate.show')} onPress={() => setOverriddenCheckInId(checkIn.id)} />
    </Page>
  );
}
