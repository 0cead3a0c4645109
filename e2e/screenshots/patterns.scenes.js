import { saveItem } from 'frontend/domain/changes';
import { getLocalDate, shiftDate } from 'frontend/domain/dates';
import { createPreset } from 'frontend/domain/sensory';
import { buildRecoveryAction } from 'frontend/test/builders';
import { buildBoomDay, buildCheckInOn, buildFlare } from 'frontend/test/patternBuilders';
import { doubleTextSize } from '../support/accessibility';
import { chooseOption, getButton, getText, openAccount, setSubscription, test } from '../support/fixtures';
import { goBack } from '../support/goBack';
import { buildLongText, capturePage, openDemoAccount } from './capture';

const TODAY = getLocalDate(new Date());

const openPatterns = (page) => page.getByRole('tab', { name: 'Patterns' }).click();

/** Opens the page behind buttonName, captures it and returns. */
async function captureLinkedPage(page, buttonName, name) {
  await getButton(page, buttonName).last().click();
  await capturePage(page, name);
  await goBack(page);
}

/** Makes each read of archived history fail, or with isStalled never finish. */
function breakHistoryReads(page, { isStalled }) {
  return page.evaluate((shouldStall) => {
    IDBObjectStore.prototype.getAllKeys = () => {
      if (shouldStall) return {};
      throw new Error('read failed');
    };
  }, isStalled);
}

test('a new free account', async ({ page }) => {
  const account = await openAccount(page);
  await openPatterns(page);
  await capturePage(page, 'patterns-empty');
  await captureLinkedPage(page, /^Flare log/, 'flare-log-empty');
  await captureLinkedPage(page, /^What helps/, 'what-helps-empty');
  await captureLinkedPage(page, /^Flare patterns/, 'flare-analytics-locked');
  await getButton(page, /^Sensory episodes/).click();
  await capturePage(page, 'sensory-empty');
  await getButton(page, /^Show my card/).click();
  await capturePage(page, 'card-empty');
  await getButton(page, 'Use these words').click();
  await capturePage(page, 'card');

  await setSubscription(account, 'active');
  await page.goto('/');
  await getButton(page, 'Hide this note').waitFor();
  await capturePage(page, 'today-boom-bust-progress');
  await openPatterns(page);
  await captureLinkedPage(page, /^Flare patterns/, 'flare-analytics-waiting');
});

test('a subscriber with more than a year of history', async ({ page }) => {
  await openDemoAccount(page, { dayCount: 400, subscription: 'active', changes: buildBoomDay(TODAY) });
  await openPatterns(page);
  await getText(page, 'Triggers you named').waitFor();
  await capturePage(page, 'patterns');
  await captureLinkedPage(page, /, Stop, Flare$/, 'history-day');
  await captureLinkedPage(page, 'See each day', 'history-days');
  await chooseOption(page, 'Period', 'Year');
  await capturePage(page, 'patterns-year');
  await captureLinkedPage(page, /^Flare log/, 'flare-log');
  await captureLinkedPage(page, /^Flare patterns/, 'flare-analytics');
  await captureLinkedPage(page, /^What helps/, 'what-helps');

  await getButton(page, /^Sensory episodes/).click();
  await capturePage(page, 'sensory');
  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  await capturePage(page, 'sensory-many');
  await captureLinkedPage(page, 'Add preset', 'preset-editor');
  await getButton(page, 'Turn on Cave').click();
  await capturePage(page, 'quiet-screen');
  await getButton(page, 'Use the app like this').click();
  await goBack(page);
  await chooseOption(page, 'Period', '4 weeks');
  await capturePage(page, 'patterns-low-contrast');
  await getButton(page, 'Turn off the preset').last().click();

  await doubleTextSize(page);
  await capturePage(page, 'patterns-large-text');
});

test('an expired subscriber with the longest text, offline and with unreadable history', async ({ page }) => {
  const yesterday = shiftDate(TODAY, -1);
  const flares = [2, 5, 9]
    .map((daysAgo) => shiftDate(TODAY, -daysAgo))
    .map((date) =>
      buildFlare({ start: `${date}T08:00`, end: `${date}T20:00`, triggers: [buildLongText(60), 'Crowds'] }),
    );
  await openAccount(page, {
    subscription: 'expired',
    changes: [
      ...flares,
      buildCheckInOn(yesterday, 'Caution', { wentWell: buildLongText(300) }),
      buildRecoveryAction({ text: buildLongText(200) }),
      saveItem('displayPreset', createPreset({ id: 'long', name: buildLongText(40) })),
    ],
  });
  await openPatterns(page);
  await captureLinkedPage(page, /^Flare patterns/, 'flare-analytics-read-only');
  await captureLinkedPage(page, /^Sensory episodes/, 'sensory-long');

  await page.context().setOffline(true);
  await getButton(page, 'Log a flare').click();
  await capturePage(page, 'flare-start');
  await page.getByRole('radio', { name: /I can do the essentials/ }).click();
  await capturePage(page, 'patterns-offline-flare');
  await captureLinkedPage(page, 'Add details', 'flare-editor');
  await getButton(page, 'Log a flare').click();
  await getButton(page, 'Log an earlier flare').click();
  await getButton(page, 'Save').click();
  await capturePage(page, 'flare-editor-error');
  await goBack(page);

  await breakHistoryReads(page, { isStalled: false });
  await chooseOption(page, 'Period', 'Year');
  await capturePage(page, 'patterns-error');
  await captureLinkedPage(page, /^What helps/, 'what-helps-error');
  await breakHistoryReads(page, { isStalled: true });
  await chooseOption(page, 'Period', '6 months');
  await capturePage(page, 'patterns-loading');
});
