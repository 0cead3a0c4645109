import { doubleTextSize } from '../support/accessibility';
import { chooseFile, downloadFile, openSettingsRow, restoreArchive } from '../support/dataFiles';
import { getButton, getText, openAccount, test } from '../support/fixtures';
import { goBack } from '../support/goBack';
import { buildLongText, capturePage, openDemoAccount } from './capture';

const TODOIST_SAMPLE_PATH = 'frontend/test/fixtures/todoist-15-columns.csv';

const buildCsvFile = (text) => ({ name: 'Home.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('export, the report, restore and deletion', async ({ page, secondPage }) => {
  await openDemoAccount(page);
  await openSettingsRow(page, /^Export/);
  await capturePage(page, 'export');
  const archive = await downloadFile(page, 'Export archive');
  await getButton(page, 'Make a report').click();
  await capturePage(page, 'report');
  const { buffer } = await downloadFile(page, 'Make PDF');
  await secondPage.setContent(buffer.toString());
  await secondPage.pdf({ path: 'screenshots/report.pdf', format: 'Letter' });
  await goBack(page);
  await goBack(page);

  await getButton(page, /^Import/).click();
  await restoreArchive(page, archive);
  await getText(page, 'Nothing was missing').waitFor();
  await capturePage(page, 'import-restored');
  await goBack(page);

  await getButton(page, /^Delete account/).click();
  await capturePage(page, 'delete-account');
  await getButton(page, 'Delete my account').click();
  await capturePage(page, 'delete-account-confirm');
  await page.context().setOffline(true);
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Export archive').click();
  await capturePage(page, 'delete-account-offline');
});

test('Todoist files', async ({ page }) => {
  await openAccount(page);
  await openSettingsRow(page, /^Import/);
  await chooseFile(page, 'Choose CSV file', buildCsvFile('Title,Due\n'));
  await capturePage(page, 'import-error');
  await chooseFile(page, 'Choose CSV file', TODOIST_SAMPLE_PATH);
  await capturePage(page, 'todoist-preview');
  await getButton(page, 'Add 4 tasks').click();
  await chooseFile(page, 'Choose CSV file', TODOIST_SAMPLE_PATH);
  await capturePage(page, 'todoist-nothing-new');
  await getButton(page, 'Done').click();

  const rows = Array.from({ length: 30 }, () => `task,${buildLongText(600)},1,04/09/2027\n`);
  await chooseFile(page, 'Choose CSV file', buildCsvFile(`TYPE,CONTENT,PRIORITY,DATE\n${rows.join('')}`));
  await capturePage(page, 'todoist-long');
  await doubleTextSize(page);
  await capturePage(page, 'todoist-large-text');
});
