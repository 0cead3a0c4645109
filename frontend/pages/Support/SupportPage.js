import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { CrisisLines } from '../../components/support/CrisisLines';
import { IdentityTagsModal } from '../../components/support/IdentityTagsModal';
import { Text } from '../../components/Text';
import { hideToast } from '../../components/toast';
import { useRegionSettings } from '../../hooks/useRegionSettings';

export function SupportPage() {
  const { t } = useTranslation();
  const { identityTags } = useRegionSettings();
  const [isChoosingTags, setIsChoosingTags] = useState(false);

  // A toast from the previous page can name a task, and Support shows no task content.
  useFocusEffect(hideToast);

  return (
    <Page header={<PageHeader title={t('support.title')} hasSupportButton={false} />}>
      <Text variant="title">{t('support.heading')}</Text>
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
