/** @import { components } from './schema' */

/** @returns {Promise<components['schemas']['Features']>} */
export function getFeatures(client) {
  return client.get('/features');
}
