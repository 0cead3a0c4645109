import { listSeriousViolations, doubleTextSize } from './support/accessibility';
import { submitStopCheckIn } from './support/checkIn';
import { chooseOption, expect, getButton, openAccount, test } from './support/fixtures';

test('the main pages have no serious axe finding', async ({ page }) => {
  async function checkPage(name) {
    expect.soft(await listSeriousViolations(page), name).toEqual([]);
  }

  await page.goto('/');
  await getButton(page, 'Sign in with email').waitFor();
  await checkPage('Welcome');

  await openAccount(page);
  for (const name of ['Tasks', 'Projects', 'Patterns', 'More', 'Today']) {
    await page.getByRole('tab', { name }).click();
    await checkPage(name);
  }

  await submitStopCheckIn(page);
  await getButton(page, 'Not now').waitFor();
  await checkPage('ZoneResult');

  await getButton(page, 'Support').click();
  await getButton(page, /^Call/).first().waitFor();
  await checkPage('Support');

  await getButton(page, /^Call/).first().click();
  await getButton(page, 'Copy').waitFor();
  await checkPage('CopyModal');
});

test('focus moves into a modal, stays there, and returns to its button', async ({ page }) => {
  await openAccount(page);
  const openButton = getButton(page, 'Pick a zone');
  const dialog = page.getByRole('dialog');

  await openButton.press('Enter');
  await expect(getButton(dialog, 'Close')).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(dialog.locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(openButton).toBeFocused();
});

test.describe('at 320 points wide with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** Presses a control after checking that all of it can be scrolled onto the screen. */
  async function pressEnlarged(control) {
    await control.waitFor();
    await doubleTextSize(control.page());
    await control.scrollIntoViewIfNeeded();
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.click();
  }

  test('a check-in can be submitted', async ({ page }) => {
    await openAccount(page);
    await pressEnlarged(getButton(page, 'Check in'));
    await getButton(page, 'Finish here').waitFor();
    await doubleTextSize(page);
    await chooseOption(page, 'Eaten since waking?', 'Yes');

    await pressEnlarged(getButton(page, 'Finish here'));

    await expect(getButton(page, 'See today')).toBeVisible();
  });

  test('a crisis number can be reached', async ({ page }) => {
    await openAccount(page, { user: { region: 'US' } });
    await pressEnlarged(getButton(page, 'Support'));

    await pressEnlarged(getButton(page, /^Call 988/).first());

    await expect(page.getByRole('dialog').getByText('988')).toBeVisible();
  });
});
