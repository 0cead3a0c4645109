/** @import { components } from './schema' */

/** The server's limits for an archive: the ZIP file, and its JSON document after decompression. */
export const ARCHIVE_LIMITS = { maxMegabytes: 32, maxUnpackedMegabytes: 100 };
export const ARCHIVE_MIME_TYPE = 'application/zip';

const TRANSFER_TIMEOUT_MS = 300_000;

/** An error's JSON body also arrives as bytes, and ApiError needs its code. */
function decodeErrorBody(body, headers) {
  const isJson = String(headers.getContentType()).startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Builds the account's archive on the server. Returns its `{ name, bytes }`. */
export async function downloadArchive(client) {
  /** @type {components['schemas']['Export']} */
  const { downloadPath, fileName } = await client.post('/exports', undefined, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const body = await client.get(downloadPath, {
    responseType: 'arraybuffer',
    transformResponse: decodeErrorBody,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return { name: fileName, bytes: new Uint8Array(body) };
}

/**
 * @param {Uint8Array} bytes must span its whole buffer, which is what axios sends
 * @returns {Promise<components['schemas']['RestoreResult']>}
 */
export function restoreArchive(client, bytes) {
  return client.post('/imports', bytes, {
    headers: { 'Content-Type': ARCHIVE_MIME_TYPE },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteAccount(client) {
  return client.delete('/account');
}
