// The contact's side of an invite. Every function but the first resolves with the changed ReceivedInvite.
/** @import { components } from './schema' */

/** @returns {Promise<components['schemas']['ReceivedInviteList']>} */
export function listReceivedInvites(client) {
  return client.get('/received-invites');
}

export function claimInvite(client, token) {
  return client.post('/received-invites/claim', { token });
}

/** @param {components['schemas']['InviteAction']} action */
export function respondToInvite(client, inviteId, action) {
  return client.post(`/received-invites/${inviteId}/response`, { action });
}

/** @param {components['schemas']['QuietHours']} quietHours */
export function saveQuietHours(client, inviteId, quietHours) {
  return client.put(`/received-invites/${inviteId}/quiet-hours`, quietHours);
}

/** @param {components['schemas']['SupportAnswer']} answer */
export function answerRequest(client, { inviteId, requestId, answer }) {
  return client.post(`/received-invites/${inviteId}/requests/${requestId}/answer`, { answer });
}
