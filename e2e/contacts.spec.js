import { randomInt } from 'node:crypto';
import { saveItem } from 'frontend/domain/changes';
import getPort from 'get-port';
import { listMessages, signInThroughApi, uploadChanges } from '../dev/demo/accountClient';
import { addAcceptedContact, waitForInviteUrl } from '../dev/demo/demoContacts';
import { startDevServer } from '../scripts/devServer';
import { API_URL, EXPO_PORT } from './support/addresses';
import {
  chooseOption,
  completeSignIn,
  createAccount,
  createEmail,
  expect,
  getButton,
  getText,
  signIn,
  test as baseTest,
} from './support/fixtures';

const HOUR_SECONDS = 60 * 60;

const test = baseTest.extend({
  /** The URL of a server for this test alone, which receives the API calls of `page`. Its clock may be moved. */
  ownApiUrl: async ({ page }, use) => {
    const { child, url } = await startDevServer({ port: await getPort({ host: '127.0.0.1' }) });
    const isApiUrl = ({ port }) => Number(port) === EXPO_PORT - 1;
    await page.route(isApiUrl, (route) => {
      const { pathname, search } = new URL(route.request().url());
      return route.continue({ url: url.replace('127.0.0.1', 'localhost') + pathname + search });
    });
    await page.routeWebSocket(isApiUrl, (socket) => socket.close());
    await use(url);
    child.kill();
  },
});

function createContact(fields) {
  const defaults = { id: 'robin', name: 'Robin', role: 'buddy', method: 'push', timezone: 'America/Chicago' };
  return { ...defaults, address: createEmail(), ...fields };
}

async function openContacts(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Contacts/).click();
}

/** Invites Robin by text. Quiet hours are turned off, because they would hold the invite at night. */
async function inviteBuddy(page, nationalNumber) {
  await openContacts(page);
  await getButton(page, 'Invite someone').click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Robin');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(nationalNumber);
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await getButton(page, 'Send invite').click();
}

test('acceptance 5: at 23:00 a contact with quiet hours 22:00 to 07:00 is disabled', async ({ page }) => {
  const { email, client } = await createAccount();
  await addAcceptedContact(API_URL, client, createContact({ quietStart: '22:00', quietEnd: '07:00' }));
  await page.clock.install({ time: new Date('2027-02-09T23:00:00-06:00') });
  await signIn(page, email);

  await getButton(page, 'Support').click();

  await expect(getButton(page, 'Robin, available 07:00')).toBeDisabled();
  await expect(getText(page, 'available 07:00')).toBeVisible();
});

test('acceptance 6: an invite goes at once, and one reminder after 48 hours', async ({ page, ownApiUrl }) => {
  const { email, userId, client } = await signInThroughApi(ownApiUrl, createEmail());
  await uploadChanges(client, [
    saveItem('user', { id: userId, displayName: 'Sam', onboardingCompleted: true }),
  ]);
  const listKinds = async () => (await listMessages(ownApiUrl, '+14155550132')).map(({ kind }) => kind);
  await page.goto('/');
  await completeSignIn(page, email, ownApiUrl);

  await inviteBuddy(page, '(415) 555-0132');
  await expect.poll(listKinds).toEqual(['invite']);
  await client.post('/dev/clock', { advanceSeconds: 47 * HOUR_SECONDS });
  expect(await listKinds()).toEqual(['invite']);
  await client.post('/dev/clock', { advanceSeconds: 2 * HOUR_SECONDS });
  expect(await listKinds()).toEqual(['invite', 'inviteReminder']);

  await page.reload();
  await openContacts(page);
  await expect(getText(page, /1 reminder sent/)).toBeVisible();
});

test('invite, accept, request, answer and stop, between two phones', async ({ page, secondPage }) => {
  const nationalNumber = `415555${String(randomInt(10_000)).padStart(4, '0')}`;
  await signIn(page, (await createAccount()).email);
  await inviteBuddy(page, nationalNumber);
  await expect(getText(page, /^Invite sent today/)).toBeVisible();

  await secondPage.goto(new URL(await waitForInviteUrl(API_URL, `+1${nationalNumber}`)).pathname);
  await expect(getText(secondPage, /^You have an invite/)).toBeVisible();
  await completeSignIn(secondPage, createEmail());
  await getButton(secondPage, 'Accept, Sam').click();
  await expect(getText(page, /^Accepted/)).toBeVisible();

  await getButton(page, 'Support').click();
  await getButton(page, 'Ask for support, Robin').click();
  await expect(getText(page, /^Sent at/)).toBeVisible();
  await expect(getText(secondPage, '“I could use some support. Are you around?”')).toBeVisible();

  await chooseOption(secondPage, 'Your answer to Sam', "I'm here");
  await expect(getText(page, "“I'm here”")).toBeVisible();

  await getButton(secondPage, 'Stop these messages, Sam').click();
  await getButton(secondPage, 'Stop messages').click();
  await expect(getButton(page, 'Robin, not taking part')).toBeDisabled();
});

test("F15: after a mail scanner's visit, the web page still accepts, answers and stops", async ({ page }) => {
  const { client } = await createAccount();
  const contact = createContact();
  const getData = async (path) => (await client.get(`/records/${path}`)).data;
  await uploadChanges(client, [saveItem('contact', contact)]);
  const inviteUrl = await waitForInviteUrl(API_URL, contact.address);

  for (const method of ['HEAD', 'GET']) expect((await fetch(inviteUrl, { method })).status).toBe(200);
  expect(await getData('contact/robin')).toMatchObject({ inviteState: 'pending' });

  await page.goto(inviteUrl);
  await getButton(page, 'Accept').click();
  await expect(getText(page, 'You are a wellness buddy for Sam')).toBeVisible();
  const { record } = await client.post('/contacts/robin/requests', { message: '<b>Tea?</b>' });
  await page.reload();
  await expect(getText(page, '“<b>Tea?</b>”')).toBeVisible();
  await getButton(page, 'Later').click();
  await expect.poll(() => getData(`supportRequest/${record.id}`)).toMatchObject({ answer: 'later' });

  await getButton(page, 'Stop these messages').click();
  await expect.poll(() => getData('contact/robin')).toMatchObject({ inviteState: 'declined' });
});
