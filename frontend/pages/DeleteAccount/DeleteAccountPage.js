import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/account';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ArchiveCard } from '../../components/data/ArchiveCard';
import { FieldError } from '../../components/inputs/Field';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { SyncNotice } from '../../components/SyncNotice';
import { showToast } from '../../components/toast';
import { useSession } from '../../context/SessionContext';
import { useRequest } from '../../hooks/useRequest';

const CONSEQUENCE_ICONS = {
  records: 'delete-outline',
  contacts: 'account-multiple-outline',
  subscription: 'credit-card-outline',
};

export function DeleteAccountPage() {
  const { t } = useTranslation();
  const { client, session, endSession } = useSession();
  const { run, isBusy, error } = useRequest('deleteAccount.errors');
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteEverywhere() {
    setIsConfirming(false);
    await deleteAccount(client);
    await endSession({ keepPending: false });
    showToast({ message: t('deleteAccount.deleted') });
  }

  return (
    <Page
      header={<PageHeader title={t('deleteAccount.title')} />}
      footer={
        <>
          <FieldError error={error} />
          <Button
            variant="inverse"
            label={t('deleteAccount.start')}
            isBusy={isBusy}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <SyncNotice />
      <ListCard>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deleteAccount.${name}.title`)}
            subtitle={t(`deleteAccount.${name}.detail`)}
          />
        ))}
      </ListCard>
      <ArchiveCard title={t('deleteAccount.exportFirst')} />
      <ConfirmModal
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage', { email: session?.email })}
        confirmLabel={t('deleteAccount.confirm')}
        cancelLabel={t('deleteAccount.cancel')}
        onConfirm={() => run(deleteEverywhere)}
      />
    </Page>
  );
}
