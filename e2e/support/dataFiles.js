import fs from 'node:fs/promises';
import { getButton } from './fixtures';

export async function openSettingsRow(page, rowName) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Settings/).click();
  await getButton(page, rowName).click();
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export async function restoreArchive(page, { name, buffer }) {
  await chooseFile(page, 'Choose archive', { name, buffer, mimeType: 'application/zip' });
  await getButton(page, 'Restore').click();
}
