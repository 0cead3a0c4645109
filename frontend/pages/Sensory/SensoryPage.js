import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { CommunicationCardRow } from '../../components/sensory/CommunicationCardRow';
import { SyncNotice } from '../../components/SyncNotice';
import { EpisodeList } from './EpisodeList';
import { PresetList } from './PresetList';

export function SensoryPage() {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={t('sensory.title')} />}>
      <SyncNotice />
      <PresetList />
      <CommunicationCardRow />
      <EpisodeList />
    </Page>
  );
}
