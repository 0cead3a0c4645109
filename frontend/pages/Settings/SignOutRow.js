import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { usePendingRecords } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SignOutRow() {
  const { t } = useTranslation();
  const { session, signOut } = useSession();
  const pendingCount = usePendingRecords().length;
  const isOffline = useSyncStatus() === 'offline';
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function confirmSignOut() {
    setIsBusy(true);
    try {
      await signOut();
    } catch {
      setIsBusy(false);
      showToast({ message: t('signOut.failed'), isError: true });
    }
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        visible={isConfirming && Boolean(session)}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={t(session?.isExpired ? 'signOut.expiredMessage' : 'signOut.message')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isBusy={isBusy}
        onConfirm={confirmSignOut}
      >
        {pendingCount > 0 && (
          <Card tone="Caution">
            <Text>{t('signOut.pending', { count: pendingCount, email: session?.email })}</Text>
          </Card>
        )}
        {isOffline && <Note icon="cloud-off-outline" text={t('signOut.offline')} />}
      </ConfirmModal>
    </>
  );
}
