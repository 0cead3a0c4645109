import { buildTask } from 'frontend/test/builders';
import { expect, getButton, getText, openAccount, test } from './support/fixtures';
import { subscribe } from './support/subscription';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('a long press and drag moves a task to the highlighted quadrant', async ({ page }) => {
  await openAccount(page, { changes: [buildTask({ title: 'Tax forms' })] });
  await openTab(page, 'Tasks');
  const target = page.getByTestId('quadrant-urgentHigh');
  const slot = page.getByTestId('slot-notUrgentLow');

  await getButton(slot, 'Tax forms').hover();
  await page.mouse.down();
  await expect(slot).toHaveCSS('z-index', '1');
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await expect(page.getByTestId('highlight-urgentHigh')).toHaveCSS('opacity', '1');
  await page.mouse.up();

  await expect(getButton(target, 'Tax forms')).toBeVisible();
  await expect(getText(page, 'Moved to Urgent · High energy')).toBeVisible();
});

test('a task changes quadrant without a drag at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAccount(page, { changes: [buildTask({ title: 'Tax forms' })] });
  await openTab(page, 'Tasks');

  await getButton(page, 'Can wait · Low energy, 1 task').click();
  await getButton(page, 'Move “Tax forms”').click();
  await page.getByRole('radio', { name: 'Urgent · Low energy' }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page.getByTestId('quadrant-urgentLow'), 'Tax forms')).toBeVisible();
});

test('acceptance 9: Projects shows a free member the paywall, and the timeline after a purchase', async ({
  page,
}) => {
  await openAccount(page);
  await openTab(page, 'Projects');
  await expect(getButton(page, /Subscribe/)).toBeVisible();

  await subscribe(page);
  await getButton(page, 'Add a project').click();
  await page.getByRole('textbox', { name: 'Project name' }).fill('Move house');
  await getButton(page, 'Save').click();

  await expect(getButton(page.getByTestId('timeline'), 'Edit the dates of Move house')).toBeVisible();
});
