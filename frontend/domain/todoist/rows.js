// Reads the rows of a Todoist CSV export. docs/data.md describes the format.
import Papa from 'papaparse';

export const MAX_FILE_MEGABYTES = 2;
export const MAX_TASK_COUNT = 2000;

const REQUIRED_COLUMNS = ['TYPE', 'CONTENT'];

/** A file that cannot be imported. `description` is the `{ key, ...parameters }` of the member's message. */
export class TodoistFileError extends Error {
  constructor(code, parameters = {}) {
    super(`Todoist file is invalid: code=${code}, parameters=${JSON.stringify(parameters)}`);
    this.description = { key: `todoist.errors.${code}`, ...parameters };
  }
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TodoistFileError('notUtf8');
  }
}

function toColumnName(cell) {
  return cell.toUpperCase().replace(/[\s-]+/g, '_');
}

function isHeader({ cells }) {
  return REQUIRED_COLUMNS.every((name) => cells.map(toColumnName).includes(name));
}

/** Returns the non-blank rows as `{ rowNumber, cells }`, numbered as a spreadsheet shows them. */
function parseTable(text) {
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'));
  const table = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (table.length === 0) throw new TodoistFileError('empty');
  if (!table.some(isHeader)) throw new TodoistFileError('noHeader');
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new TodoistFileError('unclosedQuote', { rowNumber: quoteError.row + 1 });
  return table;
}

/** Rejects a row whose values an unquoted delimiter has shifted, and a file that ends within its last task. */
function checkCellCounts(rows, columnCount, hasFinalNewline) {
  const longRow = rows.find(({ cells }) => cells.length > columnCount);
  const isEveryRowPadded = rows.every(({ cells }) => cells.length > columnCount && cells.at(-1) === '');
  if (longRow && !isEveryRowPadded) throw new TodoistFileError('extraCell', { rowNumber: longRow.rowNumber });

  const shortRow = rows.find(({ cells }) => cells.length < columnCount);
  if (!hasFinalNewline && rows.length > 1 && shortRow === rows.at(-1)) {
    throw new TodoistFileError('truncated', { rowNumber: shortRow.rowNumber });
  }
}

function parseLevel(value, defaultLevel, { column, rowNumber }) {
  if (value === '') return defaultLevel;
  const level = Number(value.normalize('NFKC').replace(/^p/i, '').replace(',', '.'));
  if (Number.isInteger(level) && level >= 1) return level;
  throw new TodoistFileError('notANumber', { column, rowNumber, value });
}

function buildRow({ rowNumber, cells }, columnNames) {
  const getCell = (column) => cells[columnNames.indexOf(column)] ?? '';
  const type = getCell('TYPE').normalize('NFKC').toLowerCase().replace(/\.$/, '');
  const row = { rowNumber, type, content: getCell('CONTENT') };
  if (row.type !== 'task') return row;
  return {
    ...row,
    description: getCell('DESCRIPTION'),
    priority: parseLevel(getCell('PRIORITY'), 4, { column: 'PRIORITY', rowNumber }),
    indent: parseLevel(getCell('INDENT'), 1, { column: 'INDENT', rowNumber }),
    date: { text: getCell('DATE'), language: getCell('DATE_LANG') },
    deadline: { text: getCell('DEADLINE'), language: getCell('DEADLINE_LANG') },
  };
}

/** Returns the rows below the header, with their cells read by column name. Throws TodoistFileError. */
export function readTodoistRows(bytes) {
  const text = decodeText(bytes);
  const table = parseTable(text);
  const headerIndex = table.findIndex(isHeader);
  const columnNames = table[headerIndex].cells.map(toColumnName);
  const dataRows = table.slice(headerIndex).filter((row) => !isHeader(row));
  checkCellCounts(dataRows, columnNames.length, /[\r\n]$/.test(text));

  const rows = dataRows
    .map((row) => buildRow(row, columnNames))
    .filter(({ type, content }) => type || content);
  const taskCount = rows.filter(({ type, content }) => type === 'task' && content).length;
  if (taskCount === 0) throw new TodoistFileError('noTasks');
  if (taskCount > MAX_TASK_COUNT) {
    throw new TodoistFileError('tooManyTasks', { taskCount, maxTaskCount: MAX_TASK_COUNT });
  }
  return rows;
}
