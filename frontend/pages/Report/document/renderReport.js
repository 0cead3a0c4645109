import { countTriggers } from '../../../domain/flares';
import { DETAIL_SECTIONS, SUMMARY_SECTIONS } from '../../../domain/report';
import { formatDate } from '../../../locales/formatDates';
import { i18n } from '../../../locales/i18n';
import { markup, renderTable, translate } from './markup';
import { STYLE_SHEET } from './styleSheet';
import { DETAIL_COLUMNS, renderFlareTable, renderRecoveryTable } from './tables';
import { renderZones } from './zoneChart';

// The summary has at most this many single-line rows in each table, so that it fits on page one.
const SUMMARY_ROW_COUNT = 5;
// Text up to this length fits such a row.
const SUMMARY_TEXT_LENGTH = 50;

function renderFlareSummary({ days, sections: { flares } }, today) {
  const triggers = countTriggers(flares)
    .slice(0, SUMMARY_ROW_COUNT)
    .map(({ name, flareCount }) => translate('triggerCount', { name, count: flareCount }));
  const summary = translate('flareSummary', {
    flares: translate('flareCount', { count: flares.length }),
    days: translate('dayCount', { count: days.filter(({ hasFlare }) => hasFlare).length }),
  });
  return markup`
    <p>${summary} ${flares.length > SUMMARY_ROW_COUNT && translate('latestFlares', { count: SUMMARY_ROW_COUNT })}</p>
    ${triggers.length > 0 && markup`<p>${translate('triggers', { triggers: triggers.join(', ') })}</p>`}
    ${renderFlareTable(flares.slice(0, SUMMARY_ROW_COUNT), { today })}
    <p class="caption">${translate('severityScale', { lowest: i18n.t('flares.severities.1'), highest: i18n.t('flares.severities.5') })}</p>`;
}

const SUMMARY_RENDERERS = {
  zones: renderZones,
  flares: renderFlareSummary,
  recovery: ({ sections }) => renderRecoveryTable(sections.recovery.slice(0, SUMMARY_ROW_COUNT)),
};

/** Renders those of names that the report has, each under its heading. */
function renderSections(sections, names, renderContent) {
  return names
    .filter((name) => sections[name])
    .map(
      (name) => markup`
        <h2>${i18n.t(`report.sections.${name}`)}</h2>
        ${sections[name].length > 0 ? renderContent(name) : markup`<p>${translate('nothingRecorded')}</p>`}`,
    );
}

function isCutInSummary(texts) {
  return texts.length > SUMMARY_ROW_COUNT || texts.some(({ length }) => length > SUMMARY_TEXT_LENGTH);
}

/** Repeats in full each summary table that leaves something out. */
function renderFullTables({ flares = [], recovery = [] }, today) {
  const hasMoreOnFlares =
    flares.some(({ notes }) => notes) ||
    isCutInSummary(flares.map(({ triggers = [] }) => triggers.join(', ')));
  return [
    hasMoreOnFlares &&
      markup`<h2>${translate('allFlares')}</h2>${renderFlareTable(flares, { today, hasNotes: true })}`,
    isCutInSummary(recovery.map(({ action }) => action.text)) &&
      markup`<h2>${translate('allRecovery')}</h2>${renderRecoveryTable(recovery)}`,
  ].filter(Boolean);
}

/**
 * Returns the report as an HTML document that loads nothing. Only the sections in sectionNames are in it.
 * @param fullReport the result of buildReport
 */
export function renderReport(fullReport, { sectionNames, displayName, today }) {
  const sections = Object.fromEntries(sectionNames.map((name) => [name, fullReport.sections[name]]));
  const report = { ...fullReport, sections };
  const summary = renderSections(sections, SUMMARY_SECTIONS, (name) =>
    SUMMARY_RENDERERS[name](report, today),
  );
  const details = [
    ...renderFullTables(sections, today),
    ...renderSections(sections, DETAIL_SECTIONS, (name) => renderTable(sections[name], DETAIL_COLUMNS[name])),
  ];
  const title = displayName ? translate('titleWithName', { name: displayName }) : translate('title');
  const [start, end, date] = [report.startDate, report.endDate, today].map((value) =>
    formatDate(value, 'dayMonthYear'),
  );
  return markup`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <div class="row caption"><span class="brand">${translate('appName')}</span>${translate('created', { date })}</div>
          <h1>${title}</h1>
          <p>${translate('period', { start, end })}</p>
          <p class="caption">${translate('disclaimer')}</p>
        </header>
        ${summary.length > 0 && markup`<div class="summary">${summary}</div>`}
        ${details.length > 0 && markup`<div class="details">${details}</div>`}
      </body>
    </html>`.text;
}
