import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';
import { printer } from './printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

const BYTES = new Uint8Array([1, 2, 3]);

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

function pickCachedFile(maxBytes) {
  const copy = createCachedFile('copy.csv');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Home.csv', uri: copy.uri }] });
  return { copy, picking: files.pickFile({ maxBytes }) };
}

const hasSharedFiles = () => new Directory(Paths.cache, 'shared').exists;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a picked file is read, and its cached copy deleted', async () => {
  const { copy, picking } = pickCachedFile(3);

  expect(await picking).toEqual({ name: 'Home.csv', bytes: BYTES });
  expect(copy.exists).toBe(false);
});

test('a picked file over maxBytes is not read', async () => {
  expect(await pickCachedFile(2).picking).toEqual({ name: 'Home.csv', bytes: null });
});

test('a shared file outlives the sheet only on Android, and only for a while', async () => {
  await files.shareFile({ name: 'archive.zip', mimeType: 'application/zip', bytes: BYTES });
  expect(hasSharedFiles()).toBe(Platform.OS === 'android');

  jest.runOnlyPendingTimers();

  expect(hasSharedFiles()).toBe(false);
});

test('a PDF is shared under its name, and the printer’s own copy is deleted', async () => {
  const pdf = createCachedFile('print.pdf');
  printToFileAsync.mockResolvedValue({ uri: pdf.uri });

  await printer.sharePdf({ name: 'report.pdf', html: '<p>Report</p>', margin: 40 });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/report\.pdf$/), {
    mimeType: 'application/pdf',
  });
  expect(pdf.exists).toBe(false);
});
