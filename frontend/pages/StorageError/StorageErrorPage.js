import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { useSession } from '../../context/SessionContext';

export function StorageErrorPage() {
  const { t } = useTranslation();
  const { reload } = useSession();
  return (
    <Page header={<PageHeader title={t('welcome.name')} exit="none" />}>
      <EmptyState
        icon="folder-lock-outline"
        tone="Caution"
        title={t('storage.readFailedTitle')}
        message={t('storage.readFailedMessage')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    </Page>
  );
}
