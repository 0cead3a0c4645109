import { saveItem } from 'frontend/domain/changes';
import { expect, getButton, getText, openAccount, test } from './support/fixtures';

async function openSpinners(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Decide/).click();
  await page.getByRole('tab', { name: 'Spin for it' }).click();
}

/** Returns the option whose label is highest on the wheel, which is the one under the pointer. */
async function findTopOption(page, options) {
  const wheel = page.getByTestId('wheel');
  const boxes = await Promise.all(options.map((option) => wheel.getByText(option).boundingBox()));
  const centres = boxes.map(({ y, height }) => y + height / 2);
  return options[centres.indexOf(Math.min(...centres))];
}

test('acceptance 11: a spinner with one option is blocked with a message that requires two', async ({
  page,
}) => {
  await openAccount(page);
  await openSpinners(page);
  await getButton(page, 'Make a spinner').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dinner');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Soup');

  await getButton(page, 'Save').click();
  await expect(getText(page, 'A spinner needs at least 2 options. Add one more.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Option 2' }).fill('Toast');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Wheel with Soup, Toast' })).toBeVisible();
});

test('the wheel stops with the result under the pointer', async ({ page }) => {
  const options = ['Noodles', 'Toast', 'Soup', 'Leftovers', 'Eggs'];
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAccount(page, { changes: [saveItem('spinner', { id: 'dinner', name: 'Dinner', options })] });
  await openSpinners(page);

  await getButton(page, 'Spin').click();
  await expect(getText(page, 'The spinner says')).toBeVisible();

  await expect(page.getByRole('heading', { name: await findTopOption(page, options) })).toBeVisible();
});

test('a sensory preset dims every page, survives a reload and can be turned off', async ({ page }) => {
  const root = page.locator('html');
  await openAccount(page);

  await getButton(page, 'Sensory preset').click();
  await expect(getText(page, 'Nothing is needed from you.')).toBeVisible();
  await page.reload();
  await getButton(page, 'Support').click();
  await expect(root).toHaveCSS('filter', /brightness/);

  await getButton(page, 'Turn off the preset').click();
  await expect(root).toHaveCSS('filter', 'none');
});
