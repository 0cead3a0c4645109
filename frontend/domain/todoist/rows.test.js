import Papa from 'papaparse';
import { buildTodoistCsv, encodeText, readTodoistSample } from '../../test/todoistFiles';
import { MAX_TASK_COUNT, readTodoistRows } from './rows';

const SAMPLE = readTodoistSample(12);
const TABLE = Papa.parse(SAMPLE, { skipEmptyLines: true }).data;

function readContent(text) {
  return readTodoistRows(encodeText(text)).map(({ rowNumber, ...row }) => row);
}

function getFileError(bytes) {
  try {
    return readTodoistRows(bytes);
  } catch (error) {
    return error.description;
  }
}

test.each([
  ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['every cell quoted', Papa.unparse(TABLE, { quotes: true })],
  ['carriage returns alone', SAMPLE.replaceAll('\r\n', '\r')],
  ['a lower-case header', SAMPLE.replace(/^.*/, (header) => header.toLowerCase())],
  ['a byte-order mark', `\uFEFF${SAMPLE}`],
  ['blank rows', SAMPLE.replaceAll('\r\n', '\r\n\r\n')],
  ['a title row and semicolons', `My tasks, March\r\n${Papa.unparse(TABLE, { delimiter: ';' })}`],
  ['columns in another order', Papa.unparse(TABLE.map((cells) => [...cells].reverse()))],
  ['no trailing empty cells', SAMPLE.replace(/,+\r/g, '\r')],
])('a file saved with %s gives the same rows', (_name, text) => {
  expect(readContent(text)).toEqual(readContent(SAMPLE));
});

test.each([
  ['an empty file', '\n', 'empty', {}],
  ['another CSV', 'Title,Due\nBuy stamps,today\n', 'noHeader', {}],
  ['a header alone', buildTodoistCsv(), 'noTasks', {}],
  [
    'a file cut within quotes',
    SAMPLE.slice(0, SAMPLE.indexOf('with photo')),
    'unclosedQuote',
    { rowNumber: 3 },
  ],
  ['a file cut within a row', SAMPLE.slice(0, SAMPLE.indexOf('3rd')), 'truncated', { rowNumber: 9 }],
  ['an unquoted comma', SAMPLE.replaceAll('"', ''), 'extraCell', { rowNumber: 3 }],
  ['a word as indent', buildTodoistCsv('task,A,deep'), 'notANumber', { column: 'INDENT', value: 'deep' }],
  [
    'too many tasks',
    buildTodoistCsv(...Array(MAX_TASK_COUNT + 1).fill('task,A')),
    'tooManyTasks',
    { maxTaskCount: MAX_TASK_COUNT },
  ],
])('%s is rejected with its cause', (_name, text, code, parameters) => {
  expect(getFileError(encodeText(text))).toMatchObject({ key: `todoist.errors.${code}`, ...parameters });
});

test('text in another encoding is rejected, not misread', () => {
  const bytes = encodeText(buildTodoistCsv('task,Café'), 'latin1');

  expect(getFileError(bytes)).toEqual({ key: 'todoist.errors.notUtf8' });
});
