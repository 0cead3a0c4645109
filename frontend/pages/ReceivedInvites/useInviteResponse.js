import { respondToInvite } from '../../api/receivedInvites';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useRequest } from '../../hooks/useRequest';

/** Returns `{ respond, isBusy, error }`. Accepting also asks for permission to show notifications. */
export function useInviteResponse(inviteId) {
  const { changeInvite } = useReceivedInvites();
  const { requestPush } = usePushRegistration();
  const { run, isBusy, error } = useRequest('receivedInvites.errors');

  /** @param action 'accept', 'decline' or 'stop' */
  async function respond(action) {
    const isSaved = await run(() => changeInvite((client) => respondToInvite(client, inviteId, action)));
    if (isSaved && action === 'accept') requestPush();
  }

  return { respond, isBusy, error };
}
