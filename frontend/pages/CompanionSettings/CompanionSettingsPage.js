import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ConsentFacts } from '../../components/companion/ConsentFacts';
import { SwitchRow } from '../../components/inputs/Switch';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { deleteItem } from '../../domain/changes';
import { useCompanionAccess } from '../../hooks/useCompanionAccess';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/** Returns a function that deletes every message, archived ones included, and the draft. */
function useClearHistory() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { write, setLocalValues } = useRecordWriter();

  return async function clearHistory() {
    try {
      await store.loadHistory('companionMessage');
    } catch {
      showToast({ message: t('companion.settings.clearFailed'), isError: true });
      return;
    }
    const changes = store.listItems('companionMessage').map(({ id }) => deleteItem('companionMessage', id));
    const isCleared =
      (await write(changes)) &&
      (await setLocalValues({ companionDraft: undefined, companionSupportIds: undefined }));
    if (isCleared) showToast({ message: t('companion.settings.cleared') });
  };
}

export function CompanionSettingsPage() {
  const { t } = useTranslation();
  const { companionOptIn } = useUser();
  const access = useCompanionAccess();
  const { updateUser } = useRecordWriter();
  const clearHistory = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing() {
    setIsConfirming(false);
    clearHistory();
  }

  return (
    <Page header={<PageHeader title={t('companion.settings.title')} />}>
      <ListCard>
        <SwitchRow
          icon="mirror"
          title={t('companion.settings.optIn')}
          subtitle={t(`companion.access.${access}`)}
          value={companionOptIn}
          // Opting out is always possible, including after the subscription ends.
          disabled={!companionOptIn && access !== 'optedOut'}
          onChange={(isOn) => updateUser({ companionOptIn: isOn })}
        />
        <ListRow
          icon="broom"
          tone="neutral"
          title={t('companion.settings.clear')}
          subtitle={t('companion.settings.clearDetail')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <SectionHeader title={t('companion.settings.privacy')} />
      <ConsentFacts />
      <ConfirmModal
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('companion.settings.clearTitle')}
        message={t('companion.settings.clearMessage')}
        confirmLabel={t('companion.settings.clearConfirm')}
        onConfirm={confirmClearing}
      />
    </Page>
  );
}
