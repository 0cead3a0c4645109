import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { requestReply } from '../../api/companion';
import { showToast } from '../../components/toast';
import { useLocalValue } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useSocket } from '../../context/SocketContext';
import { useSyncEngine } from '../../context/SyncContext';
import { matchesCrisisPhrase } from '../../domain/crisisPhrases';
import { mergeServerRecord } from '../../domain/recordVersions';
import { useRecordWriter } from '../../hooks/useRecordWriter';

const MESSAGE_KEY_BY_ERROR_CODE = {
  companion_unavailable: 'companion.access.unavailable',
  opt_in_required: 'companion.access.optedOut',
  rate_limited: 'companion.rateLimited',
  subscription_required: 'companion.access.locked',
};

/**
 * Requests replies to stored messages. `getReplyState(messageId)` describes a message that has none:
 * `{ status, reason }`, where status is 'waiting', 'support' or 'unavailable'.
 */
export function useReplies() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const socket = useSocket();
  const syncEngine = useSyncEngine();
  const { store } = useSession();
  const { setLocalValues } = useRecordWriter();
  const supportMessageIds = useLocalValue('companionSupportIds');
  const [statesById, setStatesById] = useState({});

  const setReplyState = (messageId, state) => setStatesById((states) => ({ ...states, [messageId]: state }));

  function openSupport() {
    Keyboard.dismiss();
    navigation.navigate('Support', { reason: 'companion' });
  }

  /** Opens Support, and marks the message so that this phone never offers to send it again. */
  function divertToSupport(messageId) {
    openSupport();
    const earlierIds = store.localValues.get('companionSupportIds') ?? [];
    return setLocalValues({ companionSupportIds: [...earlierIds, messageId] });
  }

  async function storeReply(messageId, record) {
    // The history can be cleared while the reply is on its way.
    const mergeReply = (cache) =>
      cache.getItem('companionMessage', messageId)
        ? [mergeServerRecord(cache.getRecord(record), record)]
        : [];
    await store
      .updateRecords(mergeReply)
      .catch(() => showToast({ message: t('storage.writeFailed'), isError: true }));
    AccessibilityInfo.announceForAccessibility(t('companion.speakers.ally', { text: record.data.text }));
  }

  function describeRefusal({ code, retryAfterSeconds = 0 }) {
    const key = MESSAGE_KEY_BY_ERROR_CODE[code];
    return key && t(key, { count: Math.ceil(retryAfterSeconds / 60) });
  }

  /** The server reads the opt-in and the recent conversation from the synced records. */
  async function syncAndRequestReply(message) {
    if (socket?.connected) await syncEngine.sync();
    // After the network drops, the socket reports a connection until its heartbeat times out.
    if (syncEngine?.getState().errorCode === 'network') return { outcome: 'unavailable' };
    return requestReply(socket, message);
  }

  async function sendMessage(message) {
    // A stored message can come from a restored export, so a retry is checked too.
    if (matchesCrisisPhrase(message.text)) return divertToSupport(message.id);
    setReplyState(message.id, { status: 'waiting' });
    const result = await syncAndRequestReply(message);
    if (result.outcome === 'replied') await storeReply(message.id, result.record);
    else if (result.outcome === 'support') await divertToSupport(message.id);
    else AccessibilityInfo.announceForAccessibility(t('companion.replyUnavailable'));
    return setReplyState(message.id, { status: 'unavailable', reason: describeRefusal(result) });
  }

  function getReplyState(messageId) {
    if (supportMessageIds?.includes(messageId)) return { status: 'support' };
    return statesById[messageId] ?? { status: 'unavailable' };
  }

  return { sendMessage, getReplyState, openSupport };
}
