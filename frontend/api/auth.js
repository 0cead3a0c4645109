/** @import { components } from './schema' */

export function requestCode(client, email) {
  return client.post('/auth/request-code', { email });
}

/**
 * @param {components['schemas']['VerifyRequest']} request
 * @returns {Promise<components['schemas']['VerifyResponse']>}
 */
export function verifyCode(client, request) {
  return client.post('/auth/verify', request);
}

/** @returns {Promise<components['schemas']['RenewResponse']>} */
export function renewSession(client) {
  return client.post('/auth/renew');
}

export function revokeSession(client) {
  return client.post('/auth/sign-out');
}
