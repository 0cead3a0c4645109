import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCHIVE_LIMITS, restoreArchive } from '../../api/account';
import { ActionCard } from '../../components/data/ActionCard';
import { Outcome } from '../../components/data/Outcome';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useRequest } from '../../hooks/useRequest';
import { pickFile } from './pickFile';

function RestoreOutcome({ restoredCount, unchangedCount, skippedContactCount, isSynced }) {
  const { t } = useTranslation();
  return (
    <Outcome
      title={restoredCount > 0 ? t('restore.restored', { count: restoredCount }) : t('restore.nothingNew')}
      lines={[
        unchangedCount > 0 && t('restore.unchanged', { count: unchangedCount }),
        skippedContactCount > 0 && t('restore.skippedContacts', { count: skippedContactCount }),
        restoredCount > 0 && !isSynced && t('restore.notSynced'),
      ]}
    />
  );
}

export function RestoreCard() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { client } = useSession();
  const engine = useSyncEngine();
  const { run, isBusy, error, setError } = useRequest('restore.errors');
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);
  const [serverMessage, setServerMessage] = useState('');

  async function chooseArchive() {
    const picked = await pickFile(files, ARCHIVE_LIMITS.maxMegabytes);
    setResult(null);
    setError(picked.error);
    setFile(picked.file);
  }

  async function restoreFile() {
    setFile(null);
    // The server can only keep this phone's newer changes if it has them.
    await engine?.sync();
    try {
      const counts = await restoreArchive(client, file.bytes);
      setResult({ ...counts, isSynced: await engine?.sync() });
    } catch (restoreError) {
      setServerMessage(restoreError.message);
      throw restoreError;
    }
  }

  return (
    <ActionCard
      icon="backup-restore"
      tone="Stop"
      title={t('restore.title')}
      caption={t('restore.caption', ARCHIVE_LIMITS)}
      message={t('restore.message')}
      error={error && { ...ARCHIVE_LIMITS, serverMessage, ...error }}
      action={{ label: t(isBusy ? 'restore.busy' : 'restore.choose'), isBusy, onPress: chooseArchive }}
    >
      {result && <RestoreOutcome {...result} />}
      <ConfirmModal
        visible={Boolean(file)}
        onClose={() => setFile(null)}
        title={t('restore.confirmTitle')}
        message={t('restore.confirmMessage', { name: file?.name })}
        confirmLabel={t('restore.confirm')}
        onConfirm={() => run(restoreFile)}
      />
    </ActionCard>
  );
}
