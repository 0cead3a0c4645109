import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../components/toast';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSocketEvent } from '../../context/SocketContext';
import { useSyncEngine } from '../../context/SyncContext';
import { useForeground } from '../../context/useForeground';
import { listOpenItems, parseInviteToken } from '../../domain/receivedInvites';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useRecordWriter } from '../../hooks/useRecordWriter';

/** Stores the invite that a link or a notification names, as `pendingInvite`. It outlasts sign-in and a restart. */
function InviteLinkListener() {
  const { notifications } = useServices();
  const { setDeviceValues } = useRecordWriter();
  const hasReadLaunchUrl = useRef(false);

  useEffect(() => {
    function handleUrl(url) {
      const token = parseInviteToken(url);
      if (token) setDeviceValues({ pendingInvite: { token } });
    }
    if (!hasReadLaunchUrl.current) Promise.resolve(Linking.getInitialURL()).then(handleUrl);
    hasReadLaunchUrl.current = true;
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setDeviceValues]);

  useEffect(
    () =>
      notifications.onResponse(({ data: { inviteId } }) => {
        if (inviteId) setDeviceValues({ pendingInvite: { inviteId } });
      }),
    [notifications, setDeviceValues],
  );
  return null;
}

function PendingInviteOpener() {
  const navigation = useNavigation();
  const { setDeviceValues, setLocalValues } = useRecordWriter();
  const pendingInvite = useDeviceValue('pendingInvite');

  useEffect(() => {
    if (!pendingInvite) return;
    navigation.navigate('ReceivedInvites', pendingInvite, { pop: true });
    setLocalValues({ isContact: true });
    setDeviceValues({ pendingInvite: undefined });
  }, [pendingInvite, navigation, setDeviceValues, setLocalValues]);
  return null;
}

/** Follows changes to invites in both directions. Events are lost while disconnected, so a reconnect refetches. */
function InviteUpdater() {
  const engine = useSyncEngine();
  const { refreshInvites } = useReceivedInvites();

  useEffect(() => {
    refreshInvites();
  }, [refreshInvites]);
  useForeground(refreshInvites);
  useSocketEvent('connect', refreshInvites);
  useSocketEvent('connect', engine.sync);
  useSocketEvent(
    'invite:update',
    useCallback(({ contactId }) => (contactId ? engine.sync() : refreshInvites()), [engine, refreshInvites]),
  );
  return null;
}

function PushRegistrar() {
  const { notifications } = useServices();
  const { updateRegistration } = usePushRegistration();

  useEffect(() => {
    updateRegistration();
    return notifications.onPushToken(updateRegistration);
  }, [notifications, updateRegistration]);
  useForeground(updateRegistration);
  return null;
}

/** Tells a member who is on another page about an invite or a request that has just arrived. */
function ArrivalNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invites } = useReceivedInvites();
  const previousInvites = useRef(invites);

  useEffect(() => {
    const knownIds = listOpenItems(previousInvites.current).map(({ id }) => id);
    const newItem = listOpenItems(invites).find(({ id }) => !knownIds.includes(id));
    previousInvites.current = invites;
    if (!newItem || ['ReceivedInvites', 'Support'].includes(navigation.getCurrentRoute().name)) return;
    showToast({
      message: t(`receivedInvites.${newItem.kind}`, { name: newItem.memberName }),
      actionLabel: t('receivedInvites.open'),
      onAction: () => navigation.navigate('ReceivedInvites'),
    });
  }, [invites, navigation, t]);
  return null;
}

export function ContactEffects() {
  const { session } = useSession();
  const { onboardingCompleted } = useUser();
  const isSyncing = Boolean(useSyncEngine());
  return (
    <>
      <InviteLinkListener />
      {session && <PendingInviteOpener />}
      {isSyncing && <InviteUpdater />}
      {isSyncing && <PushRegistrar />}
      {onboardingCompleted && <ArrivalNotice />}
    </>
  );
}
