import { buildTask } from 'frontend/test/builders';
import { completeSignIn, expect, getButton, getText, openAccount, test } from './support/fixtures';

test('an offline sign-out is revoked on reconnect, and its unsynced change syncs at the next sign-in', async ({
  page,
  context,
}) => {
  const { email, client, userId } = await openAccount(page, {
    changes: [buildTask({ title: 'Book the dentist' })],
  });
  await expect(getText(page, 'Book the dentist')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Settings').click();

  await context.setOffline(true);
  await getButton(page, /^Change your name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Robin');
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, /^1 change has not reached your account/)).toBeVisible();
  await getButton(page, 'Sign out of this phone').click();
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeVisible();

  const signOutResponse = page.waitForResponse(
    (response) => response.url().endsWith('/auth/sign-out') && response.request().method() === 'POST',
  );
  await context.setOffline(false);
  expect((await signOutResponse).status()).toBe(204);

  await completeSignIn(page, email);
  await expect(getText(page, 'Book the dentist')).toBeVisible();
  await expect.poll(async () => (await client.get(`/records/user/${userId}`)).data.displayName).toBe('Robin');
});
