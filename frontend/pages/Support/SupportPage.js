import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { CrisisLines } from '../../components/support/CrisisLines';
import { IdentityTagsModal } from '../../components/support/IdentityTagsModal';
import { SupportPeople } from '../../components/support/SupportPeople';
import { Text } from '../../components/Text';
import { hideToast } from '../../components/toast';
import { useUser } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { CommunicationCardButton } from './CommunicationCardButton';

/** `route.params.reason` is 'companion' when the companion opened the page. */
export function SupportPage({ route }) {
  const { t } = useTranslation();
  const { identityTags } = useRegionSettings();
  const { onboardingCompleted: isMember } = useUser();
  const isSignedIn = useSession().status === 'signedIn';
  const [isChoosingTags, setIsChoosingTags] = useState(false);

  // A toast from the previous page can name a task, and Support shows no task content.
  useFocusEffect(hideToast);

  return (
    <Page
      header={
        <PageHeader
          title={t('support.title')}
          hasSupportButton={false}
          actions={isSignedIn && <CommunicationCardButton />}
        />
      }
    >
      <Text variant="title">{t('support.heading')}</Text>
      {route.params?.reason === 'companion' && <Text>{t('companion.supportLine')}</Text>}
      {isMember && <SupportPeople />}
      <CrisisLines identityTags={identityTags} />
      <ListCard>
        <ListRow
          icon="account-heart-outline"
          tone="Stop"
          title={t('support.tagsTitle')}
          subtitle={t('support.tagsHint')}
          onPress={() => setIsChoosingTags(true)}
        />
      </ListCard>
      <IdentityTagsModal visible={isChoosingTags} onClose={() => setIsChoosingTags(false)} />
    </Page>
  );
}
