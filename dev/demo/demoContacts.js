import { setTimeout as sleep } from 'node:timers/promises';
import { saveItem } from 'frontend/domain/changes';
import { listMessages, uploadChanges } from './accountClient';

const INVITE_TIMEOUT_MS = 10_000;
const DEMO_CONTACTS = [
  {
    id: 'demo-contact-robin',
    name: 'Robin',
    role: 'buddy',
    method: 'sms',
    address: '+14155550132',
    preferences: 'Texts are best',
  },
  { id: 'demo-contact-jo', name: 'Jo', role: 'bodyDouble', method: 'push', address: 'jo@example.test' },
];

/** Resolves with the link of the latest invite to address. The server delivers invites in the background. */
export async function waitForInviteUrl(apiUrl, address) {
  const deadline = Date.now() + INVITE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const invite = (await listMessages(apiUrl, address)).findLast(({ kind }) => kind === 'invite');
    if (invite) return apiUrl + invite.body.match(/\/invites\/\S+/)[0];
    await sleep(50);
  }
  throw new Error(`no invite reached address=${address} within ${INVITE_TIMEOUT_MS} ms`);
}

/** Invites contact, accepts from its link, then applies its quiet hours, which would have held the invite. */
export async function addAcceptedContact(apiUrl, client, { quietStart, quietEnd, ...contact }) {
  await uploadChanges(client, [saveItem('contact', contact)]);
  const inviteUrl = await waitForInviteUrl(apiUrl, contact.address);
  const body = new URLSearchParams({ action: 'accept' });
  const response = await fetch(`${inviteUrl}/response`, { method: 'POST', body });
  if (!response.ok) throw new Error(`accepting the invite returned status=${response.status}`);
  await uploadChanges(client, [saveItem('contact', { ...contact, quietStart, quietEnd })]);
}

export async function addDemoContacts(apiUrl, client) {
  const [robin, jo] = DEMO_CONTACTS;
  await addAcceptedContact(apiUrl, client, { ...robin, timezone: 'America/Los_Angeles' });
  await addAcceptedContact(apiUrl, client, {
    ...jo,
    timezone: 'Europe/London',
    quietStart: '22:00',
    quietEnd: '07:00',
  });
}
