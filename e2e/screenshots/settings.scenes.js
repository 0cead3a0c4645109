import { buildRecoveryAction, buildTask } from 'frontend/test/builders';
import { doubleTextSize } from '../support/accessibility';
import { getButton, getText, openAccount, test } from '../support/fixtures';
import { expireSession } from '../support/session';
import { buildLongText, capturePage } from './capture';

const SCENE_NAMES_BY_ROW = {
  'Areas and questions': 'settings-areas',
  'Recovery actions': 'settings-recovery',
  'Daily spoons': 'settings-spoons',
  Sync: 'sync-synced',
  Privacy: 'privacy',
};

async function openSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Settings').click();
}

test('More and each page of Settings', async ({ page }) => {
  await openAccount(page, {
    changes: [buildRecoveryAction(), buildRecoveryAction({ text: buildLongText(200), order: 1 })],
  });
  await page.getByRole('tab', { name: 'More' }).click();
  await capturePage(page, 'more');
  await getButton(page, 'Settings').click();
  await capturePage(page, 'settings');

  for (const [rowName, sceneName] of Object.entries(SCENE_NAMES_BY_ROW)) {
    await getButton(page, rowName).click();
    await capturePage(page, sceneName);
    await getButton(page, /^(Back|Close)$/).click();
  }

  await getButton(page, 'Times and reminders').click();
  await page.getByRole('switch', { name: 'Remind me on this phone' }).click();
  await capturePage(page, 'settings-reminders');
  await getButton(page, 'Back').click();

  await doubleTextSize(page);
  await capturePage(page, 'settings-large-text');
});

test('unsynced changes, offline and with an expired session', async ({ page, context }) => {
  const titles = [
    buildLongText(200),
    'Book the dentist',
    ...[...'ABCDEFGHIJ'].map((letter) => `Routine ${letter}`),
  ];
  await openAccount(page, {
    user: { displayName: buildLongText(60) },
    changes: titles.map((title) => buildTask({ title, recurrence: 'daily' })),
  });
  await getText(page, 'Book the dentist').waitFor();
  await context.setOffline(true);
  // The delay keeps each tap from counting as the second half of a double tap.
  for (const title of titles) await page.getByRole('checkbox', { name: title }).click({ delay: 600 });

  await openSettings(page);
  await capturePage(page, 'settings-long-name');
  await getButton(page, 'Sync').click();
  await capturePage(page, 'sync-offline');
  await getButton(page, /^Show more/).scrollIntoViewIfNeeded();
  await capturePage(page, 'sync-many');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await capturePage(page, 'sign-out-offline');

  await context.setOffline(false);
  await expireSession(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await capturePage(page, 'more-expired-session');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sync').click();
  await capturePage(page, 'sync-expired-session');
});
