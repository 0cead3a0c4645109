import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Note } from '../../components/Note';
import { SyncNotice } from '../../components/SyncNotice';
import { RestoreCard } from './RestoreCard';
import { TodoistCard } from './TodoistCard';

export function ImportPage() {
  const { t } = useTranslation();
  return (
    <Page header={<PageHeader title={t('importPage.title')} />}>
      <SyncNotice />
      <TodoistCard />
      <RestoreCard />
      <Note text={t('importPage.note')} />
    </Page>
  );
}
