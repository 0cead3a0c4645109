import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getShareLink, sendInvite } from '../../api/contacts';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/inputs/Field';
import { showToast } from '../../components/toast';
import { useNow } from '../../context/ClockContext';
import { useSession } from '../../context/SessionContext';
import { useSyncEngine } from '../../context/SyncContext';
import { getInviteStatus } from '../../domain/contacts';
import { useRequest } from '../../hooks/useRequest';
import { formatDayAndTime } from '../../locales/formatDayAndTime';
import { ShareInviteModal } from './ShareInviteModal';

const ACTIONS_BY_STATUS = {
  notInvited: 'invite',
  revoked: 'invite',
  sent: 'resend',
  failed: 'resend',
  refused: 'share',
};

/** The one thing that the member can do about an invite, if there is one. */
export function InviteAction({ contact, rejection }) {
  const { t } = useTranslation();
  const { client } = useSession();
  const engine = useSyncEngine();
  const now = useNow();
  const request = useRequest('contacts.errors');
  const [shareMessage, setShareMessage] = useState(null);
  const action = rejection ? 'retry' : ACTIONS_BY_STATUS[getInviteStatus(contact)];
  if (!action) return null;

  async function requestInvite() {
    try {
      await sendInvite(client, contact.id);
    } catch (error) {
      if (error.status !== 429) throw error;
      // These limits last a day, which reads better as a time than as a number of minutes.
      const when = formatDayAndTime(now.getTime() + (error.retryAfterSeconds + 60) * 1000, now);
      request.setError({ key: 'contacts.inviteLimit', when });
      return;
    }
    showToast({ message: t('contacts.inviteRequested') });
    engine?.sync();
  }

  const runAction = {
    invite: requestInvite,
    resend: requestInvite,
    retry: () => engine?.retryRejectedRecords(),
    share: async () => setShareMessage((await getShareLink(client, contact.id)).message),
  }[action];
  const label = t(`contacts.actions.${action}`);

  return (
    <>
      <Button
        isSmall
        variant={action === 'resend' ? 'neutral' : 'tonal'}
        label={label}
        aria-label={`${label}, ${contact.name}`}
        isBusy={request.isBusy}
        onPress={() => request.run(runAction)}
      />
      <FieldError error={request.error} />
      <ShareInviteModal contact={contact} message={shareMessage} onClose={() => setShareMessage(null)} />
    </>
  );
}
