import { useState } from 'react';
import { sendSupportRequest } from '../api/contacts';
import { useSession } from '../context/SessionContext';
import { useSyncEngine } from '../context/SyncContext';
import { toTimeOfDay } from '../domain/dates';
import { describeRequestError } from '../locales/describeRequestError';

function describeRefusal({ reason, nextAvailableAt }) {
  return { key: `contactRequest.failures.${reason}`, time: nextAvailableAt && toTimeOfDay(nextAvailableAt) };
}

function describeError(error) {
  if (error.status === 429) return describeRequestError(error);
  const reason = ['network', 'unauthorized'].includes(error.code) ? error.code : 'delivery_failed';
  return describeRefusal({ reason });
}

/**
 * Sends a request to one contact, at once or not at all. `request` is the newest one that is known to
 * be sent, and `failure` the `{ key, ...parameters }` of why a later attempt was not.
 */
export function useSupportRequest(contactId, storedRequest) {
  const { client } = useSession();
  const engine = useSyncEngine();
  const [isSending, setIsSending] = useState(false);
  const [attempt, setAttempt] = useState(null);

  async function send(message) {
    setIsSending(true);
    const outcome = await sendSupportRequest(client, contactId, message).then(
      (response) =>
        response.result === 'sent'
          ? { request: response.record.data }
          : { failure: describeRefusal(response) },
      (error) => ({ failure: describeError(error) }),
    );
    setAttempt({ ...outcome, previousRequest: storedRequest });
    setIsSending(false);
    engine?.sync();
  }

  // A request or an answer that syncs later replaces the outcome: the server may have sent it unacknowledged.
  const outcome = attempt?.previousRequest === storedRequest ? attempt : null;
  return { send, isSending, request: outcome?.request ?? storedRequest, failure: outcome?.failure };
}
