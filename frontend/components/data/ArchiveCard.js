import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCHIVE_MIME_TYPE, downloadArchive } from '../../api/account';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useRequest } from '../../hooks/useRequest';
import { ActionCard } from './ActionCard';
import { Outcome } from './Outcome';

/** Syncs, then downloads the complete archive and opens the share sheet. */
export function ArchiveCard({ title }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { client, store } = useSession();
  const engine = useSyncEngine();
  const { run, isBusy, error, setError } = useRequest('archive.errors');
  const [missingCount, setMissingCount] = useState(0);

  async function exportArchive() {
    setMissingCount(0);
    await engine?.sync();
    const pendingCount = store.listPendingRecords().length;
    const archive = await downloadArchive(client);
    setMissingCount(pendingCount);
    await files
      .shareFile({ ...archive, mimeType: ARCHIVE_MIME_TYPE })
      .catch(() => setError({ key: 'files.shareFailed' }));
  }

  return (
    <ActionCard
      icon="archive-arrow-down-outline"
      tone="Stop"
      title={title}
      caption={t('archive.caption')}
      message={t('archive.message')}
      error={error}
      action={{ label: t('archive.export'), isBusy, onPress: () => run(exportArchive) }}
    >
      {missingCount > 0 && (
        <Outcome
          tone="Caution"
          title={t('archive.missing', { count: missingCount })}
          lines={[t('archive.missingDetail')]}
        />
      )}
    </ActionCard>
  );
}
