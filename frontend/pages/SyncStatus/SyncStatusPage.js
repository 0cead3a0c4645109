import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/inputs/Field';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Text } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { usePendingRecords } from '../../context/RecordsContext';
import { useSyncEngine, useSyncState } from '../../context/SyncContext';
import { useRequest } from '../../hooks/useRequest';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatDayAndTime } from '../../locales/formatDayAndTime';
import { RecordList } from './RecordList';

const STATUS_ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-refresh-outline',
  storage: 'cellphone-information',
  rejected: 'cellphone-check',
  expired: 'cloud-key-outline',
};

export function SyncStatusPage({ navigation }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const status = useSyncStatus();
  const { lastSyncedAt } = useSyncState();
  const now = useNow();
  const request = useRequest();
  const records = usePendingRecords();
  const rejectedRecords = records.filter(({ rejection }) => rejection);

  const footer =
    status === 'expired' ? (
      <Button label={t('syncStatus.signIn')} onPress={() => navigation.navigate('SignIn')} />
    ) : (
      <>
        <FieldError error={request.error} />
        <Button
          label={t(rejectedRecords.length > 0 ? 'syncStatus.retry' : 'syncStatus.syncNow')}
          isBusy={request.isBusy}
          onPress={() => request.run(() => engine.retryRejectedRecords())}
        />
      </>
    );

  return (
    <Page header={<PageHeader title={t('syncStatus.title')} />} footer={footer}>
      <EmptyState
        icon={STATUS_ICONS[status]}
        tone={status === 'synced' ? 'GO' : 'neutral'}
        title={t(`syncStatus.states.${status}.title`)}
        message={t(`syncStatus.states.${status}.message`)}
      />
      {lastSyncedAt && (
        <Text variant="secondary" align="center">
          {t('syncStatus.lastSynced', { when: formatDayAndTime(lastSyncedAt, now) })}
        </Text>
      )}
      <RecordList title={t('syncStatus.rejected')} records={rejectedRecords} />
      <RecordList title={t('syncStatus.pending')} records={records.filter(({ rejection }) => !rejection)} />
    </Page>
  );
}
