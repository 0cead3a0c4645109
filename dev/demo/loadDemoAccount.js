import testLogins from '../../backend/dev/test-logins.json';
import { signInThroughApi, uploadChanges } from './accountClient';
import { buildDemoChanges } from './demoChanges';
import { addDemoContacts } from './demoContacts';

export async function loadDemoAccount(apiUrl) {
  const { client, userId } = await signInThroughApi(apiUrl, testLogins.demoAccountEmail);
  await uploadChanges(client, buildDemoChanges({ userId, now: new Date() }));
  await addDemoContacts(apiUrl, client);
}
