import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/data/ActionCard';
import { ArchiveCard } from '../../components/data/ArchiveCard';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Note } from '../../components/Note';
import { SyncNotice } from '../../components/SyncNotice';

export function ExportPage({ navigation }) {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={t('exportPage.title')} />}>
      <SyncNotice />
      <ActionCard
        icon="file-chart-outline"
        title={t('exportPage.report.title')}
        caption={t('exportPage.report.caption')}
        message={t('exportPage.report.message')}
        action={{ label: t('exportPage.report.open'), onPress: () => navigation.navigate('Report') }}
      />
      <ArchiveCard title={t('archive.title')} />
      <Note icon="lock-open-variant-outline" text={t('exportPage.privacy')} />
    </Page>
  );
}
