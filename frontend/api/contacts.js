/** @import { components } from './schema' */

/** @returns {Promise<components['schemas']['Record']>} the contact's record */
export function sendInvite(client, contactId) {
  return client.post(`/contacts/${contactId}/invite`);
}

/** @returns {Promise<components['schemas']['ShareLink']>} */
export function getShareLink(client, contactId) {
  return client.get(`/contacts/${contactId}/share-link`);
}

/** @returns {Promise<components['schemas']['SupportRequestResult']>} */
export function sendSupportRequest(client, contactId, message) {
  return client.post(`/contacts/${contactId}/requests`, { message });
}
