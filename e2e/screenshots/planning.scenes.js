import { buildTask } from 'frontend/test/builders';
import { buildMiniGoal, buildProject } from 'frontend/test/projectBuilders';
import { getButton, getText, openAccount, setSubscription, test } from '../support/fixtures';
import { buildLongText, capturePage, openDemoAccount } from './capture';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('empty, locked and resting tabs', async ({ page }) => {
  const account = await openAccount(page);
  await openTab(page, 'Tasks');
  await capturePage(page, 'tasks-empty');
  await getButton(page, 'Add task').click();
  await getButton(page, 'Add').click();
  await capturePage(page, 'tasks-quick-add-error');
  await page.reload();
  await openTab(page, 'Projects');
  await getButton(page, /^Subscribe/).waitFor();
  await capturePage(page, 'projects-locked');

  await setSubscription(account, 'active');
  await page.reload();
  await openTab(page, 'Projects');
  await getButton(page, 'Add a project').waitFor();
  await capturePage(page, 'projects-empty');

  await openTab(page, 'Today');
  await getButton(page, 'Pick a zone').click();
  await page.getByRole('radio', { name: 'Stop' }).click();
  await openTab(page, 'Tasks');
  await capturePage(page, 'tasks-resting');
});

test('the matrix and the timeline in use, then read-only', async ({ page }) => {
  const account = await openDemoAccount(page, { subscription: 'active', dayCount: 7 });
  await openTab(page, 'Tasks');
  await getButton(page, /^Book the dentist/).waitFor();
  await capturePage(page, 'tasks');
  await getButton(page, /^Can wait · Low energy/).click();
  await capturePage(page, 'tasks-quadrant');
  await getButton(page, 'Move “Order new earplugs”').click();
  await capturePage(page, 'tasks-move');
  await page.getByRole('radio', { name: 'Urgent · Low energy' }).click();
  await page.getByRole('textbox', { name: 'Search tasks' }).fill('passport');
  await capturePage(page, 'tasks-no-match');
  await getButton(page, 'Back').click();
  await getButton(page, 'Completed tasks').click();
  await capturePage(page, 'tasks-completed');
  await getButton(page, 'Back').click();

  await openTab(page, 'Projects');
  await capturePage(page, 'projects');
  await getButton(page, 'Add a mini-goal').click();
  await getButton(page, 'Save').click();
  await capturePage(page, 'mini-goal-editor-error');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit project').click();
  await getButton(page, 'A week later').click();
  await capturePage(page, 'project-editor');
  await getButton(page, 'Save').click();
  await capturePage(page, 'project-move-offer');

  await setSubscription(account, 'expired');
  await page.reload();
  await openTab(page, 'Projects');
  await getButton(page, 'Add a project').waitFor({ state: 'detached' });
  await capturePage(page, 'projects-read-only');
});

test('many items with the longest text', async ({ page }) => {
  const title = buildLongText(500);
  const longProject = buildProject({ title, start: '2027-01-01', end: '2029-01-01' });
  await openAccount(page, {
    subscription: 'active',
    changes: [
      longProject,
      buildMiniGoal(longProject, { title }),
      ...Array.from({ length: 11 }, (_, index) => buildProject({ title: `Project ${index + 1}` })),
      ...Array.from({ length: 1200 }, (_, index) =>
        buildTask({ title, urgent: index % 2 === 0, load: index % 3 === 0 ? 'high' : 'low' }),
      ),
    ],
  });
  await openTab(page, 'Tasks');
  await getText(page, 'See all 400').first().waitFor();
  await capturePage(page, 'tasks-many');
  await openTab(page, 'Projects');
  await capturePage(page, 'projects-many');
});
