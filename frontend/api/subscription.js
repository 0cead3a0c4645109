/** @import { components } from './schema' */

/** @returns {Promise<components['schemas']['SubscriptionStatus']>} */
export function getSubscription(client) {
  return client.get('/subscription');
}

/**
 * @param {components['schemas']['VerifyPurchaseRequest']} request
 * @returns {Promise<components['schemas']['SubscriptionStatus']>}
 */
export function verifyPurchase(client, request) {
  return client.post('/subscription/verify', request);
}
