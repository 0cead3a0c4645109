import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConsentFacts } from '../../components/companion/ConsentFacts';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PremiumLock } from '../../components/subscription/PremiumLock';
import { Text } from '../../components/Text';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { CompanionHeader } from './CompanionHeader';

function Consent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateUser } = useRecordWriter();
  return (
    <Page
      header={<CompanionHeader />}
      footer={
        <>
          <Button
            label={t('companion.consent.accept')}
            onPress={() => updateUser({ companionOptIn: true })}
          />
          <Button variant="quiet" label={t('common.notNow')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Text variant="cardTitle">{t('companion.consent.title')}</Text>
      <ConsentFacts />
    </Page>
  );
}

/** The page for a member who has no conversation and cannot start one yet. */
export function CompanionGate({ access }) {
  const { t } = useTranslation();
  if (access === 'optedOut') return <Consent />;
  const message = t(`companion.access.${access}`);
  return (
    <Page header={<CompanionHeader />}>
      {access === 'unavailable' ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('companion.unavailableTitle')}
          message={message}
        />
      ) : (
        <PremiumLock icon="mirror" title={t('companion.lockedTitle')} message={message} />
      )}
    </Page>
  );
}
