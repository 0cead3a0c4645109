const INVITE_LINK_PATTERN = /\/invites\/([\w-]{1,200})\/?(?:[?#]|$)/;

/** Returns the token of a web or app invite link, or null for any other url. */
export function parseInviteToken(url) {
  return url?.match(INVITE_LINK_PATTERN)?.[1] ?? null;
}

/** Returns `{ id, kind, memberName }` for each pending invite, and each latest request that has no answer. */
export function listOpenItems(invites) {
  return invites.flatMap(({ id, state, memberName, requests: [latestRequest] }) => {
    if (state === 'pending') return [{ id, kind: 'newInvite', memberName }];
    return latestRequest && !latestRequest.answer
      ? [{ id: latestRequest.id, kind: 'newRequest', memberName }]
      : [];
  });
}

/** Orders invites: firstInviteId, pending, accepted by latest request, declined. */
export function sortReceivedInvites(invites, firstInviteId) {
  const getRequestMs = ({ requests }) => (requests.length > 0 ? Date.parse(requests[0].at) : 0);
  const getRank = ({ id, state }) =>
    id === firstInviteId ? 0 : { pending: 1, accepted: 2, declined: 3 }[state];
  return [...invites].sort(
    (left, right) => getRank(left) - getRank(right) || getRequestMs(right) - getRequestMs(left),
  );
}

/** Returns invites with invite added or replaced. */
export function upsertInvite(invites, invite) {
  return invites.some(({ id }) => id === invite.id)
    ? invites.map((other) => (other.id === invite.id ? invite : other))
    : [...invites, invite];
}
