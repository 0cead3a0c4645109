import { randomInt } from 'node:crypto';
import { saveItem } from 'frontend/domain/changes';
import { uploadChanges } from '../../dev/demo/accountClient';
import { addAcceptedContact, waitForInviteUrl } from '../../dev/demo/demoContacts';
import { doubleTextSize } from '../support/accessibility';
import { API_URL } from '../support/addresses';
import {
  chooseOption,
  completeSignIn,
  createAccount,
  createEmail,
  getButton,
  getText,
  openAccount,
  signIn,
  test,
} from '../support/fixtures';
import { buildLongText, capturePage } from './capture';

const ALL_DAY_QUIET_HOURS = { quietStart: '00:00', quietEnd: '23:59' };

function createContact(id, fields) {
  const address = `+1415555${String(randomInt(10_000)).padStart(4, '0')}`;
  return { id, name: id, role: 'buddy', method: 'sms', address, timezone: 'America/Chicago', ...fields };
}

function respondWithRateLimit(route) {
  const headers = { 'Retry-After': '1200', 'Access-Control-Expose-Headers': 'Retry-After' };
  return route.fulfill({
    status: 429,
    headers,
    json: { error: { code: 'rate_limited', message: 'rate limited' } },
  });
}

async function openContacts(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Contacts/).click();
}

test('Support while signed out', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I need support now').click();
  await capturePage(page, 'support-signed-out');

  await getButton(page, 'Text Crisis Text Line, 741741').click();
  await capturePage(page, 'support-copy-number');
  await getButton(page, 'Close').last().click();

  await getButton(page, /Lines for your community/).click();
  await page.getByRole('checkbox', { name: 'Trans' }).click();
  await capturePage(page, 'support-tags');
  await getButton(page, 'Done').click();
  await getButton(page, /hurting or controlling/).click();
  await capturePage(page, 'support-all-lines');

  await getButton(page, /^Change region/).click();
  await capturePage(page, 'support-regions');
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await capturePage(page, 'support-directory');
  await getButton(page, /Lines for your community/).click();
  await capturePage(page, 'support-tag-without-lines');
});

test('a first contact', async ({ page, context }) => {
  await openAccount(page);
  await getButton(page, 'Support').click();
  await capturePage(page, 'support-empty');
  await getButton(page, 'Back').click();

  await openContacts(page);
  await capturePage(page, 'contacts-empty');
  await getButton(page, 'Invite someone').click();
  await capturePage(page, 'contact-editor');
  await getButton(page, 'Send invite').click();
  await capturePage(page, 'contact-editor-errors');

  await page.getByRole('textbox', { name: 'Their name' }).fill('Robin');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('(415) 555-0199');
  await getButton(page, /^Time zone/).click();
  await page.getByLabel(/^Search by city/).fill('pacific');
  await capturePage(page, 'contact-time-zones');
  await page.getByRole('dialog').getByRole('radio').first().click();

  await context.setOffline(true);
  await getButton(page, 'Send invite').click();
  await getText(page, 'Saved on this phone').waitFor();
  await capturePage(page, 'contacts-offline');
});

test('asking for support', async ({ page, context }) => {
  const { email, client } = await createAccount();
  await addAcceptedContact(API_URL, client, createContact('Robin', { preferences: 'Texts are best' }));
  await addAcceptedContact(
    API_URL,
    client,
    createContact('Jo', { role: 'bodyDouble', ...ALL_DAY_QUIET_HOURS }),
  );
  await signIn(page, email);
  await getButton(page, 'Support').click();
  await getButton(page, 'Ask for support, Robin').waitFor();
  await capturePage(page, 'support');

  await context.setOffline(true);
  await getButton(page, 'Ask for support, Robin').click();
  await getText(page, 'Not sent').waitFor();
  await capturePage(page, 'support-offline');

  await context.setOffline(false);
  await page.route('**/requests', respondWithRateLimit, { times: 1 });
  await getButton(page, 'Try again, Robin').click();
  await getText(page, /^That is the limit/).waitFor();
  await capturePage(page, 'support-rate-limit');

  await getButton(page, 'Try again, Robin').click();
  await getText(page, /^Sent at/).waitFor();
  await capturePage(page, 'support-sent');
  await doubleTextSize(page);
  await capturePage(page, 'support-large-text');
});

test('many contacts with the longest text', async ({ page }) => {
  const { email, client } = await createAccount();
  const longFields = { name: buildLongText(60), preferences: buildLongText(500) };
  await addAcceptedContact(API_URL, client, createContact('long', longFields));
  await uploadChanges(client, [
    saveItem('contact', createContact('Ada')),
    saveItem('contact', createContact('Ben', { role: 'bodyDouble', ...ALL_DAY_QUIET_HOURS })),
    saveItem('contact', createContact('Cam', { method: 'push', address: createEmail() })),
  ]);
  await signIn(page, email);
  await getButton(page, 'Support').click();
  await getButton(page, 'Show all 4 people').waitFor();
  await capturePage(page, 'support-long');
  await getButton(page, 'Show all 4 people').click();
  await capturePage(page, 'support-all-people');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Back').click();

  await openContacts(page);
  await getButton(page, 'Send again, Ada').click();
  await getText(page, 'The invite is being sent.').first().waitFor();
  await getButton(page, 'Send again, Ada').click();
  await getText(page, /^That is the limit for invites/).waitFor();
  await capturePage(page, 'contacts-many');
  await doubleTextSize(page);
  await capturePage(page, 'contacts-large-text');
});

test('a received invite', async ({ page }) => {
  const { client } = await createAccount();
  const contact = createContact('Robin');
  await uploadChanges(client, [saveItem('contact', contact)]);
  const invitePath = new URL(await waitForInviteUrl(API_URL, contact.address)).pathname;
  await page.goto(invitePath);
  await completeSignIn(page, createEmail());
  await getButton(page, 'Accept, Sam').waitFor();
  await capturePage(page, 'invite-pending');

  await getButton(page, 'Accept, Sam').click();
  await getText(page, /^Thank you/).waitFor();
  await client.post('/contacts/Robin/requests', { message: 'I could use some support. Are you around?' });
  await chooseOption(page, 'Your answer to Sam', 'Later');
  await capturePage(page, 'invite-answered');

  await getButton(page, /Your quiet hours/).click();
  await capturePage(page, 'invite-quiet-hours');
  await getButton(page, 'Close').click();

  await getButton(page, 'Stop these messages, Sam').click();
  await capturePage(page, 'invite-stop');
  await getButton(page, 'Stop messages').click();
  await getText(page, 'You get no messages from them').waitFor();
  await page.goto(`${invitePath.slice(0, -4)}AAAA`);
  await getText(page, 'This link is not active').waitFor();
  await capturePage(page, 'invite-inactive');
});
