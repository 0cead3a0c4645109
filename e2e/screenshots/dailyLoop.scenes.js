import { buildCheckIn, buildRecoveryAction, buildTask } from 'frontend/test/builders';
import { getLatestCode } from '../../dev/demo/accountClient';
import { API_URL } from '../support/addresses';
import { chooseOption, createEmail, getButton, getText, openAccount, test } from '../support/fixtures';
import { buildLongText, capturePage } from './capture';

const TODAY = '2027-01-05';
const MORNING = new Date(`${TODAY}T09:00:00-06:00`);
const buildSteps = (...texts) => texts.map((text) => ({ text, done: false }));
const buildRoutine = (fields) => buildTask({ recurrence: 'daily', dueDate: TODAY, ...fields });

const USUAL_CHANGES = [
  buildRoutine({ title: 'Take morning meds', isEssential: true, lastDoneDate: '2027-01-04' }),
  buildRoutine({ title: 'Stretch' }),
  buildTask({
    title: 'Send the grant draft',
    urgent: true,
    load: 'high',
    dueDate: TODAY,
    steps: buildSteps('Open the draft', 'Email it to Priya'),
  }),
  buildTask({ title: 'Book the dentist', dueDate: '2027-01-02' }),
  buildRecoveryAction({ text: 'Toast and tea, away from the screen' }),
  buildRecoveryAction({ zone: 'Stop', text: 'Lights off, headphones on' }),
];

async function openInMorning(page, options) {
  await page.clock.install({ time: MORNING });
  await openAccount(page, options);
}

async function pickZone(page, buttonName, zone) {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: zone }).click();
}

test('from Welcome to an empty Today', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByRole('radio', { name: 'No' }).click();
  await capturePage(page, 'welcome-under-18');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await capturePage(page, 'welcome');

  await getButton(page, 'Sign in with email').click();
  await getButton(page, 'Send code').click();
  await capturePage(page, 'sign-in-email-error');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await getButton(page, 'Continue').click();
  await capturePage(page, 'sign-in-code-error');
  await page.getByRole('textbox', { name: 'Code' }).fill(await getLatestCode(API_URL, email));

  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await capturePage(page, 'onboarding-name');
  await getButton(page, 'Next').click();
  await getButton(page, 'Add your own area').click();
  await page.getByRole('radio', { name: 'A number' }).first().click();
  await getButton(page, 'Save').click();
  await capturePage(page, 'dimension-editor-error');
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();
  for (const stepName of ['dimensions', 'times', 'axis', 'recovery']) {
    await capturePage(page, `onboarding-${stepName}`);
    await getButton(page, 'Next').click();
  }
  await capturePage(page, 'onboarding-theme');

  await getButton(page, 'Go to Today').click();
  await getText(page, 'No zone yet').waitFor();
  await capturePage(page, 'today-empty');
  await getButton(page, 'Check in').click();
  await getButton(page, 'Finish here').click();
  await capturePage(page, 'zone-result-no-answers');
});

test('a check-in and Today in each zone', async ({ page }) => {
  await openInMorning(page, { changes: USUAL_CHANGES });
  await getText(page, 'Stretch').waitFor();
  await capturePage(page, 'today-unknown');

  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'Partly');
  await page.getByRole('textbox', { name: 'Hours slept' }).fill('6');
  await capturePage(page, 'check-in');
  await getButton(page, 'Next').click();
  for (const [question, answer] of [
    ['Can you follow a short message', 'Yes'],
    ['Has an upsetting thought', 'No'],
    ['Could you reply', 'Yes'],
    ['Can you get to water', 'Yes'],
  ]) {
    await chooseOption(page, question, answer);
    await getButton(page, 'Next').click();
  }
  await page.getByRole('checkbox', { name: 'Stretch' }).last().click();
  await capturePage(page, 'check-in-routines');
  await getButton(page, 'See my zone').click();
  await capturePage(page, 'zone-result-caution');
  await getButton(page, 'Not now').click();
  await capturePage(page, 'today-caution');

  await getButton(page, 'Caution: pick a zone').click();
  await capturePage(page, 'zone-picker');
  await page.getByRole('radio', { name: 'GO' }).first().click();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Take morning meds' }).click();
  await getText(page, 'Saved on this phone').waitFor();
  await getButton(page, '2 done today').click();
  await capturePage(page, 'today-go-offline');

  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'No');
  await getButton(page, 'Finish here').click();
  await capturePage(page, 'zone-result-stop');
  await getButton(page, 'Not now').click();
  await capturePage(page, 'today-stop');
});

test('editing a task, a focus session and a pause', async ({ page }) => {
  await openInMorning(page, {
    user: { loadBudget: { GO: 2, Caution: 1, Stop: 0 } },
    changes: [...USUAL_CHANGES, buildCheckIn({ at: MORNING })],
  });
  await getText(page, 'Stretch').click();
  await chooseOption(page, 'Repeat', 'Chosen days');
  await getButton(page, 'Save').click();
  await capturePage(page, 'task-editor-error');
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();

  await getText(page, 'Send the grant draft').click();
  await capturePage(page, 'task-editor');
  await getButton(page, 'Start').click();
  await capturePage(page, 'focus-overspend');
  await getButton(page, 'Step done').click();
  await getButton(page, '25 min').click();
  await capturePage(page, 'focus-timer');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Day start and pause/).click();
  await page.getByRole('switch', { name: 'Pause reminders and routines' }).click();
  await capturePage(page, 'day-settings-paused');
  await page.reload();
  await getText(page, 'Routines are paused').waitFor();
  await capturePage(page, 'today-paused');
  await getButton(page, 'Resume').click();
  await getText(page, 'Welcome back').waitFor();
  await capturePage(page, 'today-welcome-back');
});

test('the longest text', async ({ page }) => {
  const title = buildLongText(500);
  await openInMorning(page, {
    user: { displayName: buildLongText(60) },
    changes: [
      buildTask({ title, steps: buildSteps(title) }),
      buildRecoveryAction({ zone: 'Stop', text: title }),
    ],
  });
  await getButton(page, /^Start “/).waitFor();
  await capturePage(page, 'today-long');
  await getButton(page, /^Start “/).click();
  await capturePage(page, 'focus-long');
  await getButton(page, 'Enough for now').click();
  await getText(page, title).click();
  await capturePage(page, 'task-editor-long');
  await getButton(page, 'Close').click();
  await pickZone(page, 'Pick a zone', 'Stop');
  await capturePage(page, 'today-stop-long');
});
