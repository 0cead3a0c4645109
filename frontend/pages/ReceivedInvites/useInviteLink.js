import { useEffect, useState } from 'react';
import { claimInvite } from '../../api/receivedInvites';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { useSession } from '../../context/SessionContext';

/**
 * Links the invite of token, which may be undefined, to this account.
 * Returns `{ isOpening, inviteId, errorCode, retry }`.
 */
export function useInviteLink(token) {
  const { changeInvite } = useReceivedInvites();
  const isSignedIn = useSession().status === 'signedIn';
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!token || !isSignedIn) return undefined;
    let isCurrent = true;
    const finishWith = (fields) => isCurrent && setResult({ token, attemptCount, ...fields });
    changeInvite((client) => claimInvite(client, token)).then(
      ({ id }) => finishWith({ inviteId: id }),
      ({ code }) => finishWith({ errorCode: code }),
    );
    return () => {
      isCurrent = false;
    };
  }, [token, isSignedIn, attemptCount, changeInvite]);

  const isFinished = result?.token === token && result?.attemptCount === attemptCount;
  return {
    ...(isFinished && result),
    isOpening: Boolean(token) && !isFinished,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
