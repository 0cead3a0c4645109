// Signs in to backend/dev and writes through /sync. Demo data, end-to-end tests and benchmarks share it.
import { requestCode, verifyCode } from 'frontend/api/auth';
import { createApiClient } from 'frontend/api/client';
import { syncRecords } from 'frontend/api/sync';
import apiRules from 'frontend/domain/apiRules.gen.json';

/** Returns the outbox's messages to address, oldest first. */
export async function listMessages(apiUrl, address) {
  const { messages } = await createApiClient({ baseURL: apiUrl }).get('/dev/outbox');
  return messages.filter(({ to }) => to === address);
}

export async function getLatestCode(apiUrl, email) {
  const messages = await listMessages(apiUrl, email);
  return messages.findLast(({ kind }) => kind === 'signInCode').body.match(/\d{6}/)[0];
}

/** Returns `{ email, token, userId, user, client }`. */
export async function signInThroughApi(apiUrl, email) {
  const publicClient = createApiClient({ baseURL: apiUrl });
  await requestCode(publicClient, email);
  const code = await getLatestCode(apiUrl, email);
  const response = await verifyCode(publicClient, { email, code, ageConfirmed: true });
  return { ...response, email, client: createApiClient({ baseURL: apiUrl }, { token: response.token }) };
}

/** Writes changes, built with saveItem. Of several changes to one record, the last applies. */
export async function uploadChanges(client, changes) {
  const updatedAt = new Date().toISOString();
  const recordsByKey = new Map(
    changes.map((change) => [`${change.type}/${change.id}`, { ...change, updatedAt }]),
  );
  const records = [...recordsByKey.values()];
  let cursor = null;
  for (let offset = 0; offset < records.length; offset += apiRules.maxSyncRecordCount) {
    const response = await syncRecords(client, {
      cursor,
      records: records.slice(offset, offset + apiRules.maxSyncRecordCount),
    });
    if (response.rejected.length > 0)
      throw new Error(`/sync rejected records: ${JSON.stringify(response.rejected)}`);
    ({ cursor } = response);
  }
}
