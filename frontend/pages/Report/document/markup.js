import escapeHtml from 'escape-html';
import { formatDate } from '../../../locales/formatDates';
import { i18n } from '../../../locales/i18n';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except other markup, so members' text stays text. `.text` is the HTML. */
export function markup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}

/** Returns the text of `reportDocument.<key>`. */
export function translate(key, parameters) {
  return i18n.t(`reportDocument.${key}`, parameters);
}

export function formatShortDate(date) {
  return formatDate(date, 'dayShortMonthYear');
}

/** Renders a member's text with its line breaks and its own writing direction. */
export function renderMemberText(text) {
  return Boolean(text) && markup`<div class="member-text" dir="auto">${text}</div>`;
}

/** @param columns maps each column's name to the function that returns an item's cell */
export function renderTable(items, columns) {
  const headings = Object.keys(columns).map(
    (name) => markup`<th class="${name}">${translate(`columns.${name}`)}</th>`,
  );
  const rows = items.map(
    (item) => markup`<tr>${Object.values(columns).map((getCell) => markup`<td>${getCell(item)}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}
