import fs from 'node:fs';
import path from 'node:path';

/** Returns the text of the Todoist sample with 12 or 15 columns. */
export function readTodoistSample(columnCount) {
  return fs.readFileSync(path.join(__dirname, `fixtures/todoist-${columnCount}-columns.csv`), 'utf8');
}

/** Returns a Todoist file whose rows, given as CSV lines, have these six columns. */
export function buildTodoistCsv(...lines) {
  return ['TYPE,CONTENT,INDENT,DATE,DEADLINE,DESCRIPTION', ...lines, ''].join('\n');
}

export function encodeText(text, encoding = 'utf8') {
  return new Uint8Array(Buffer.from(text, encoding));
}
