import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { saveItem } from 'frontend/domain/changes';
import { getLatestCode, signInThroughApi, uploadChanges } from '../../dev/demo/accountClient';
import { API_URL } from './addresses';

export { expect };

export const test = baseTest.extend({
  /** Fails the test on an uncaught error in its page. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** A page in another browser context, which shares no storage with `page`. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/** Creates an onboarded account with the given user fields, changes and subscription. Returns `{ email, userId, client }`. */
export async function createAccount({ user, changes = [], subscription } = {}) {
  const account = await signInThroughApi(API_URL, createEmail());
  const userChange = saveItem('user', {
    id: account.userId,
    displayName: 'Sam',
    onboardingCompleted: true,
    ...user,
  });
  await uploadChanges(account.client, [userChange, ...changes]);
  if (subscription) await setSubscription(account, subscription);
  return account;
}

/** Sets the account's subscription in the fake store to 'active' or 'expired'. */
export function setSubscription({ client, userId }, status) {
  return client.post('/dev/subscription', { userId, status });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Pages under the focused one stay in the DOM, so text is matched only where it is visible. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

/** Signs in from the Welcome page, which must be open. */
export async function completeSignIn(page, email, apiUrl = API_URL) {
  await page.getByRole('radio', { name: 'Yes' }).click();
  await getButton(page, 'Sign in with email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await getLatestCode(apiUrl, email));
  await codeField.waitFor({ state: 'detached' });
}

export async function signIn(page, email) {
  await page.goto('/');
  await completeSignIn(page, email);
}

/** Creates an account as createAccount does, and opens it on Today. */
export async function openAccount(page, options) {
  const account = await createAccount(options);
  await signIn(page, account.email);
  return account;
}

export function chooseOption(page, groupName, optionName) {
  return page
    .getByRole('radiogroup', { name: groupName })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}
