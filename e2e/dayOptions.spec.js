import { randomUUID } from 'node:crypto';
import { saveItem } from 'frontend/domain/changes';
import { buildCheckIn, buildRecoveryAction, buildTask } from 'frontend/test/builders';
import { listMessages } from '../dev/demo/accountClient';
import { API_URL } from './support/addresses';
import { submitGoCheckIn } from './support/checkIn';
import { chooseOption, createEmail, expect, getButton, getText, openAccount, test } from './support/fixtures';

const START_TIME = new Date('2027-01-05T09:00:00-06:00');
const buildRoutine = (fields) => buildTask({ recurrence: 'daily', dueDate: '2027-01-05', ...fields });

async function openAtStartTime(page, options) {
  await page.clock.install({ time: START_TIME });
  return openAccount(page, options);
}

/** Reopens the app, runs action, and returns the number of taps that the page received. */
async function countTapsFromLaunch(page, action) {
  await page.reload();
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener('pointerdown', () => globalThis.tapCount++, true);
  });
  await action();
  return page.evaluate(() => globalThis.tapCount);
}

async function openDaySettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Day start and pause/).click();
}

async function returnToToday(page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
}

test('Stop is 2 taps from opening the app', async ({ page }) => {
  await openAccount(page);

  const tapCount = await countTapsFromLaunch(page, async () => {
    await getButton(page, 'Pick a zone').click();
    await page.getByRole('radio', { name: 'Stop' }).click();
  });

  await expect(getText(page, 'Rest counts. The tasks can wait.')).toBeVisible();
  expect(tapCount).toBe(2);
});

test('an unchanged day is 3 taps from opening the app', async ({ page }) => {
  await openAtStartTime(page);
  await submitGoCheckIn(page);
  await page.clock.fastForward('24:00:00');

  const tapCount = await countTapsFromLaunch(page, async () => {
    for (const name of ['Use last answers', 'Finish here', 'See today']) await getButton(page, name).click();
  });

  await expect(getText(page, 'You have room today.')).toBeVisible();
  expect(tapCount).toBe(3);
});

test('a task marked essential stays in Stop and shows when it was done', async ({ page }) => {
  await openAtStartTime(page, { changes: [buildRoutine({ title: 'Take meds' })] });
  await getText(page, 'Take meds').click();
  await page.getByRole('switch', { name: 'Essential' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Check in').click();
  await getButton(page, 'Pick Stop').click();
  await getButton(page, 'Not now').click();
  await page.getByRole('checkbox', { name: 'Take meds' }).click();

  await expect(getText(page, /^Last done today at 09:0/)).toBeVisible();
});

test('a day that starts at 04:00 keeps its zone until then', async ({ page }) => {
  await openAtStartTime(page, { changes: [buildCheckIn({ at: START_TIME })] });
  await openDaySettings(page);
  await getButton(page, 'My day starts at, 00:00').click();
  await page.getByRole('dialog').getByRole('textbox').first().focus();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('4');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'My day starts at, 04:00')).toBeVisible();
  await returnToToday(page);

  await page.clock.fastForward('16:00:00');
  await expect(getText(page, 'Hello, Sam')).toBeVisible();
  await expect(getText(page, 'You have room today.')).toBeVisible();

  await page.clock.fastForward('03:00:00');
  await expect(getText(page, 'No zone yet')).toBeVisible();
});

test('a routine on chosen days can be skipped to its next day', async ({ page }) => {
  await openAtStartTime(page);
  await getButton(page, 'Add a task').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Bins');
  await chooseOption(page, 'Repeat', 'Chosen days');
  for (const name of ['Fri', 'Tue']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Save').click();

  await getText(page, 'Tue, Fri').click();
  await getButton(page, 'Skip this time').click();

  await expect(getText(page, 'Skipped. Next: Friday')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Bins' })).toHaveCount(0);
});

test('resuming after a pause welcomes the member and clears past due dates', async ({ page }) => {
  await openAtStartTime(page, {
    changes: [buildRoutine({ title: 'Stretch' }), buildTask({ dueDate: '2027-01-02' })],
  });
  await openDaySettings(page);
  await page.getByRole('switch', { name: 'Pause reminders and routines' }).click();
  await returnToToday(page);
  await expect(getText(page, 'Routines are paused')).toBeVisible();
  await expect(getText(page, 'Stretch')).toHaveCount(0);

  await getButton(page, 'Resume').click();
  await expect(getText(page, 'Welcome back')).toBeVisible();
  await getButton(page, 'Clear past due dates').click();

  await expect(getText(page, 'Stretch')).toBeVisible();
  await expect(getText(page, 'Still here when you’re ready')).toHaveCount(0);
});

test('a focus session shows one step, keeps time and asks a body double', async ({ page, request }) => {
  const address = createEmail();
  const contact = {
    id: randomUUID(),
    name: 'Jo',
    role: 'bodyDouble',
    method: 'push',
    address,
    timezone: 'UTC',
  };
  const steps = ['Find the folder', 'Fill in page one'].map((text) => ({ text, done: false }));
  await page.clock.install();
  await openAccount(page, {
    changes: [buildTask({ title: 'Tax forms', steps }), saveItem('contact', contact)],
  });
  await expect.poll(() => listMessages(API_URL, address)).toHaveLength(1);
  const [invitePath] = (await listMessages(API_URL, address))[0].body.match(/\/invites\/[\w.-]+/);
  await request.post(`${API_URL}${invitePath}/response`, { form: { action: 'accept' } });

  await getButton(page, 'Start “Tax forms”').click();
  await getButton(page, 'Step done').click();
  await expect(getText(page, 'Fill in page one')).toBeVisible();
  await getButton(page, 'Ask to join, Jo').click();
  await expect(getText(page, /^Sent at/)).toBeVisible();
  expect((await listMessages(API_URL, address)).at(-1).body).not.toContain('Tax forms');

  await getButton(page, '25 min').click();
  await expect(getText(page, '25 min left')).toBeVisible();
  await page.clock.fastForward('25:00');
  await expect(getText(page, 'Timer ended')).toBeVisible();
});

test('starting a task that costs more than remains shows a note and carries on', async ({ page }) => {
  await openAtStartTime(page, {
    user: { loadBudget: { GO: 2, Caution: 1, Stop: 0 } },
    changes: [
      buildCheckIn({ at: START_TIME }),
      buildRecoveryAction({ text: 'Toast and tea' }),
      buildTask({ title: 'Tax forms', load: 'high' }),
    ],
  });

  await getButton(page, 'Start “Tax forms”').click();
  await expect(getText(page, /you have 2 left.*“Toast and tea”/)).toBeVisible();
  await getButton(page, 'Task done').click();

  await expect(getButton(page, '1 done today')).toBeVisible();
});
