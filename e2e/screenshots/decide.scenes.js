import { saveItem } from 'frontend/domain/changes';
import { createDecision } from 'frontend/domain/decisions';
import { doubleTextSize } from '../support/accessibility';
import { getButton, openAccount, test } from '../support/fixtures';
import { buildLongText, capturePage, openDemoAccount } from './capture';

async function openDecide(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Decide/).click();
}

const openSpinners = (page) => page.getByRole('tab', { name: 'Spin for it' }).click();

test('a first decision and a first spinner', async ({ page }) => {
  await openAccount(page);
  await openDecide(page);
  await capturePage(page, 'decide-empty');
  await getButton(page, 'Start a decision').click();
  await getButton(page, 'Next').click();
  await capturePage(page, 'decision-question-error');
  await page.getByRole('textbox', { name: 'What am I deciding?' }).fill('Do I move desks?');
  await getButton(page, 'Next').click();
  await capturePage(page, 'decision-quest');
  await getButton(page, 'Finish later').click();

  await openSpinners(page);
  await capturePage(page, 'spinners-empty');
  await getButton(page, 'Make a spinner').click();
  await getButton(page, 'Save').click();
  await capturePage(page, 'spinner-editor-error');
});

test('many decisions and the longest spinner', async ({ page }) => {
  const now = new Date('2026-03-01T12:00:00Z');
  const decisions = Array.from({ length: 24 }, (_, index) =>
    saveItem('decision', {
      ...createDecision({ id: `decision-${index}`, now }),
      question: buildLongText(index % 4 === 1 ? 500 : 30),
      outcome: buildLongText(200),
      decidedAt: now.toISOString(),
    }),
  );
  const options = Array.from({ length: 12 }, () => buildLongText(100));
  const spinner = saveItem('spinner', { id: 'long', name: buildLongText(60), options });
  await openDemoAccount(page, { dayCount: 1, changes: [...decisions, spinner] });
  await openDecide(page);
  await capturePage(page, 'decide');
  await getButton(page, /extra Friday shift/).click();
  await capturePage(page, 'decision-summary');
  await getButton(page, 'Close').click();

  await openSpinners(page);
  await getButton(page, 'Spin').click();
  await capturePage(page, 'spinner-long');
  await getButton(page, 'My spinners').click();
  await capturePage(page, 'spinner-list');
  await page.getByRole('radio', { name: /dinner/ }).click();
  await capturePage(page, 'spinner');
  await doubleTextSize(page);
  await capturePage(page, 'spinner-large-text');
});
