import { uploadChanges } from '../../dev/demo/accountClient';
import { buildDemoChanges } from '../../dev/demo/demoChanges';
import { listSeriousViolations } from '../support/accessibility';
import { createAccount, expect, signIn } from '../support/fixtures';

const PHONE = { width: 390, height: 844 };
const VARIANTS = {
  dark: { viewport: PHONE, colorScheme: 'dark' },
  // Taller than a phone, so that the image shows what scrolling would.
  narrow: { viewport: { width: 320, height: 1400 }, colorScheme: 'light' },
  light: { viewport: PHONE, colorScheme: 'light' },
};
const LAYOUT_DELAY_MS = 250;

/** Returns text of exactly length characters, for a field's longest value. */
export function buildLongText(length) {
  return 'Ring the benefits office about the reassessment letter and '
    .repeat(length)
    .slice(0, length - 1)
    .concat('x');
}

/** Opens an account with the demo history. Options are those of createAccount, and `dayCount`. */
export async function openDemoAccount(page, { dayCount, ...options } = {}) {
  const account = await createAccount(options);
  const changes = buildDemoChanges({ userId: account.userId, now: new Date(), dayCount });
  await uploadChanges(
    account.client,
    changes.filter(({ type }) => type !== 'user'),
  );
  await signIn(page, account.email);
  return account;
}

/** Saves screenshots/<variant>/<name>.png for each variant, and checks the page with axe. */
export async function capturePage(page, name) {
  for (const [variantName, { viewport, colorScheme }] of Object.entries(VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}
