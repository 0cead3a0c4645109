import { buildConversation } from '../../dev/demo/companion';
import { doubleTextSize } from '../support/accessibility';
import { getButton, getText, openAccount, setSubscription, test } from '../support/fixtures';
import { expireSession } from '../support/session';
import { subscribe } from '../support/subscription';
import { buildLongText, capturePage } from './capture';

async function openFromMore(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, name).click();
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

test('from the free plan to the companion', async ({ page }) => {
  await openAccount(page);
  await openFromMore(page, 'Evenkeel Plus');
  await capturePage(page, 'subscription-free');
  await getButton(page, 'Back').click();
  await getButton(page, 'Companion').click();
  await capturePage(page, 'companion-locked');

  await getButton(page, 'See Evenkeel Plus').click();
  await getButton(page, /^Subscribe/).waitFor();
  await capturePage(page, 'paywall');
  await getButton(page, 'Restore purchase').click();
  await capturePage(page, 'paywall-nothing-to-restore');
  await doubleTextSize(page);
  await capturePage(page, 'paywall-large-text');

  await subscribe(page);
  await capturePage(page, 'companion-consent');
  await getButton(page, 'Turn on the companion').click();
  await capturePage(page, 'companion-empty');
  await getButton(page, 'Companion settings').click();
  await capturePage(page, 'companion-settings');
});

test('a subscription that lapses', async ({ page, context }) => {
  const account = await openAccount(page, {
    subscription: 'active',
    user: { companionOptIn: true, theme: 'quest' },
    changes: buildConversation({ now: new Date() }),
  });
  await openFromMore(page, 'Evenkeel Plus');
  await getText(page, /^This period runs until/).waitFor();
  await capturePage(page, 'subscription-active');
  await getButton(page, 'Back').click();
  await capturePage(page, 'more-quest');

  await getButton(page, 'Companion').click();
  await context.setOffline(true);
  await sendMessage(page, 'Yes. And I still want to finish the draft.');
  await getText(page, 'Reply not available').waitFor();
  await capturePage(page, 'companion-offline');
  await sendMessage(page, buildLongText(2100));
  await capturePage(page, 'companion-too-long');
  await page.getByRole('textbox', { name: 'Message' }).clear();
  await doubleTextSize(page);
  await capturePage(page, 'companion-large-text');
  await context.setOffline(false);

  await setSubscription(account, 'expired');
  await page.reload();
  await openFromMore(page, 'Companion');
  await getText(page, /^Evenkeel Plus has ended/).waitFor();
  await capturePage(page, 'companion-read-only');
  await getButton(page, 'Back').click();
  await getButton(page, 'Evenkeel Plus').click();
  await capturePage(page, 'subscription-expired');
});

test('the paywall without a connection, then with an expired session', async ({ page }) => {
  await page.route('**/features', (route) => route.abort());
  await openAccount(page);
  await openFromMore(page, /^Quest theme/);
  await getButton(page, 'Try again').waitFor();
  await capturePage(page, 'paywall-offline');

  await page.unroute('**/features');
  await getButton(page, 'Try again').click();
  await getButton(page, /^Subscribe/).waitFor();
  await expireSession(page);
  await openFromMore(page, /^Quest theme/);
  await getButton(page, /^Subscribe/).click();
  await capturePage(page, 'paywall-expired-session');
});
