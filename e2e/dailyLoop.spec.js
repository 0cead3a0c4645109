import { buildRecoveryAction, buildTask } from 'frontend/test/builders';
import testLogins from '../backend/dev/test-logins.json';
import { submitGoCheckIn, submitStopCheckIn } from './support/checkIn';
import {
  chooseOption,
  createAccount,
  createEmail,
  expect,
  getButton,
  getText,
  openAccount,
  signIn,
  test,
} from './support/fixtures';

test('acceptance 1: an under-18 answer cannot proceed past Welcome', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'No' }).click();

  await expect(getText(page, 'Evenkeel is for adults')).toBeVisible();
  await expect(getButton(page, 'Sign in with email')).toHaveCount(0);
});

test('acceptance 2: a new account shows empty prompts and no sample tasks', async ({ page }) => {
  await signIn(page, createEmail());
  await getButton(page, 'Set up later').click();

  await expect(getText(page, 'No zone yet')).toBeVisible();
  await expect(getText(page, 'You know what matters')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('acceptance 3: strained physical answers lead to Stop and Support, and hide tasks', async ({ page }) => {
  await openAccount(page, { changes: [buildTask({ title: 'Book the dentist' })] });
  await expect(getText(page, 'Book the dentist')).toBeVisible();

  await submitStopCheckIn(page);
  await expect(page.getByRole('heading', { name: 'Stop' })).toBeVisible();
  await getButton(page, 'Open Support').click();
  await expect(getText(page, 'You can reach out.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Rest counts. The tasks can wait.')).toBeVisible();
  await expect(getText(page, 'Book the dentist')).toHaveCount(0);
});

test('acceptance 4: two dimensions at 0.5 give Caution with the member’s Caution actions', async ({
  page,
}) => {
  const changes = [
    buildRecoveryAction({ text: 'Toast and tea' }),
    buildRecoveryAction({ zone: 'Stop', text: 'Lights off' }),
  ];
  await openAccount(page, { changes });

  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'Partly');
  await chooseOption(page, 'Able to move around as usual?', 'Partly');
  await getButton(page, 'Next').click();
  await chooseOption(page, 'Can you follow a short message right now?', 'No');
  await chooseOption(page, 'Can you name the next thing', 'Yes');
  await getButton(page, 'Finish here').click();

  await expect(page.getByRole('heading', { name: 'Caution' })).toBeVisible();
  await expect(getButton(page, 'Do this: Toast and tea')).toBeVisible();
  await expect(getButton(page, 'Do this: Lights off')).toHaveCount(0);
});

test('acceptance 7: offline writes are saved, then sync to a second device', async ({ page, secondPage }) => {
  const { email } = await openAccount(page);
  await expect(getText(page, 'No zone yet')).toBeVisible();
  await page.context().setOffline(true);

  await getButton(page, 'Add a task').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Written offline');
  await getButton(page, 'Save').click();
  await submitGoCheckIn(page);
  await expect(getText(page, 'Saved on this phone')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, 'Saved on this phone')).toHaveCount(0);

  await signIn(secondPage, email);
  await expect(getText(secondPage, 'Written offline')).toBeVisible();
  await expect(getText(secondPage, 'You have room today.')).toBeVisible();
});

test('acceptance 8: a routine ticked in the evening review is done today and reopens next day', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-02-09T20:30:00-06:00') });
  await openAccount(page, {
    changes: [buildTask({ title: 'Feed the cat', recurrence: 'daily', dueDate: '2027-02-09' })],
  });

  await getButton(page, 'Check in').click();
  await expect(getText(page, 'Evening review')).toBeVisible();
  await chooseOption(page, 'Eaten since waking?', 'Yes');
  for (let stepIndex = 0; stepIndex < 5; stepIndex++) await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Feed the cat' }).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'See my zone').click();
  await getButton(page, 'See today').click();
  await getButton(page, '1 done today').click();
  await expect(page.getByRole('checkbox', { name: 'Feed the cat' })).toBeChecked();

  await page.clock.fastForward('04:00:00');
  await expect(page.getByRole('checkbox', { name: 'Feed the cat' })).not.toBeChecked();
  await expect(getButton(page, '1 done today')).toHaveCount(0);
});

test('a check-in draft survives closing the app', async ({ page }) => {
  await signIn(page, (await createAccount()).email);
  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'Partly');

  await page.reload();
  await getButton(page, 'Check in').click();

  await expect(page.getByRole('radio', { name: 'Partly' }).first()).toBeChecked();
});

test('the demo login opens with history', async ({ page }) => {
  await signIn(page, testLogins.demoAccountEmail);

  await expect(getText(page, 'Take morning meds')).toBeVisible();
});
