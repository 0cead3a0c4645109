import { expect, getButton, getText, openAccount, test } from './support/fixtures';

test('a flare logged offline gains details, ends and survives a reload', async ({ page, context }) => {
  await openAccount(page);
  await page.getByRole('tab', { name: 'Patterns' }).click();
  await getButton(page, 'Log a flare').click();
  await context.setOffline(true);

  await page.getByRole('radio', { name: /I can do the essentials/ }).click();
  await getButton(page, 'Add details').click();
  await page.getByRole('textbox', { name: 'Possible triggers' }).fill('Crowds');
  await getButton(page, 'Save').click();
  await getButton(page, 'It has ended').click();
  await expect(getText(page, 'Flare ended')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await page.getByRole('tab', { name: 'Patterns' }).click();
  await getButton(page, /No check-in, Flare$/)
    .last()
    .click();
  await expect(getText(page, /Severity 3 · .*minute.* · Crowds/)).toBeVisible();
});
