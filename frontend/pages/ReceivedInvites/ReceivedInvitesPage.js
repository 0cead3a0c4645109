import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { Note } from '../../components/Note';
import { SyncNotice } from '../../components/SyncNotice';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { useUser } from '../../context/RecordsContext';
import { useSyncState } from '../../context/SyncContext';
import { sortReceivedInvites } from '../../domain/receivedInvites';
import { AcceptedInvite } from './AcceptedInvite';
import { AccountRows } from './AccountRows';
import { DeclinedInvite } from './DeclinedInvite';
import { PendingInvite } from './PendingInvite';
import { useInviteLink } from './useInviteLink';

const COMPONENTS_BY_STATE = { pending: PendingInvite, accepted: AcceptedInvite, declined: DeclinedInvite };
const FINAL_ERROR_CODES = ['not_found', 'own_invite'];

function LinkError({ errorCode, retry }) {
  const { t } = useTranslation();
  const isFinal = FINAL_ERROR_CODES.includes(errorCode);
  const keyPrefix = `receivedInvites.link.${isFinal ? errorCode : 'other'}`;
  return (
    <EmptyState
      icon={isFinal ? 'link-variant-off' : 'cloud-off-outline'}
      tone="neutral"
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      action={!isFinal && { label: t('common.retry'), onPress: retry }}
    />
  );
}

/** The contact's response screen. `route.params` may have the `token` of a link or the `inviteId` of a notification. */
export function ReceivedInvitesPage({ route }) {
  const { t } = useTranslation();
  const { invites, refreshInvites } = useReceivedInvites();
  const { onboardingCompleted: isMember } = useUser();
  const isOffline = useSyncState().errorCode === 'network';
  const link = useInviteLink(route.params?.token);

  useEffect(() => {
    refreshInvites();
  }, [refreshInvites, route.params]);

  return (
    <Page header={<PageHeader title={t('receivedInvites.title')} exit={isMember ? 'back' : 'none'} />}>
      <SyncNotice />
      {isOffline && invites.length > 0 && (
        <Note icon="cloud-off-outline" text={t('receivedInvites.offline')} />
      )}
      {link.errorCode && <LinkError errorCode={link.errorCode} retry={link.retry} />}
      {invites.length === 0 && !link.errorCode && (
        <EmptyState
          icon="hand-heart-outline"
          title={t(link.isOpening ? 'receivedInvites.opening' : 'receivedInvites.emptyTitle')}
          message={!link.isOpening && t('receivedInvites.emptyMessage')}
        />
      )}
      {sortReceivedInvites(invites, link.inviteId ?? route.params?.inviteId).map((invite) => {
        const Invite = COMPONENTS_BY_STATE[invite.state];
        return <Invite key={invite.id} invite={invite} />;
      })}
      <Note text={t('receivedInvites.notCrisisCare')} />
      {!isMember && <AccountRows />}
    </Page>
  );
}
