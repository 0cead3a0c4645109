import { PALETTES } from '../../../styles/palettes';
import { markup } from './markup';

export const PAGE_MARGIN_POINTS = 40;

/** Paper is light whatever the app's appearance. */
export const COLORS = PALETTES.light;

export const STYLE_SHEET = markup`<style>
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${COLORS.text}; font: 12.5px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { padding-bottom: 10px; border-bottom: 2px solid ${COLORS.primary}; }
  h1 { margin: 0; font-size: 23px; line-height: 1.25; overflow-wrap: anywhere; }
  h2 { margin: 18px 0 6px; font-size: 16px; break-after: avoid; page-break-after: avoid; }
  p { margin: 4px 0; overflow-wrap: anywhere; }
  svg { display: block; width: 100%; margin-top: 10px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 4px 10px 4px 0; border-bottom: 1px solid ${COLORS.divider}; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  th, .caption { color: ${COLORS.textSecondary}; font-size: 11px; font-weight: normal; }
  th.date, th.lastDone, th.length, th.severity, th.timesUsed, th.timesDone { width: 14%; }
  th.zones, th.better { width: 23%; }
  th.dates { width: 29%; }
  .brand { color: ${COLORS.primary}; font-weight: bold; }
  .row { display: flex; justify-content: space-between; gap: 8px; }
  .tile { flex: 1; padding: 7px 12px; border-radius: 10px; }
  .tile strong { font-size: 15px; }
  .member-text { white-space: pre-wrap; }
  .summary .member-text { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .summary + .details { break-before: page; page-break-before: always; }
</style>`;
