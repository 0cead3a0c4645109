/** @import { components } from './schema' */

/**
 * @param {components['schemas']['SyncRequest']} request
 * @returns {Promise<components['schemas']['SyncResponse']>}
 */
export function syncRecords(client, request) {
  return client.post('/sync', request);
}
