import { countZones, splitIntoColumns } from '../../../domain/history';
import { ZONES } from '../../../domain/zone';
import { i18n } from '../../../locales/i18n';
import { formatShortDate, markup, translate } from './markup';
import { COLORS } from './styleSheet';

const WIDTH = 680;
const HEIGHT = 110;
const FLARE_MARK = { y: HEIGHT + 5, height: 4 };
const MAX_COLUMN_COUNT = 105;
// Height repeats what colour says, so that the chart survives a black-and-white printer.
const DAY_BAR_HEIGHTS = { GO: HEIGHT, Caution: HEIGHT * 0.62, Stop: HEIGHT * 0.3 };
const BAR_COLORS = {
  GO: COLORS.tones.GO.fill,
  Caution: COLORS.tones.Caution.fill,
  Stop: COLORS.tones.Stop.text,
};

function getDaysPerColumn(dayCount) {
  return dayCount <= MAX_COLUMN_COUNT ? 1 : 7 * Math.ceil(dayCount / 7 / MAX_COLUMN_COUNT);
}

function renderRectangle({ x, y, width, height }, color) {
  return markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

/** Stacks Stop, Caution and GO from the baseline. Days without a zone leave the top empty. */
function renderColumn(days, daysPerColumn, bounds) {
  const counts = countZones(days);
  let y = HEIGHT;
  return [...ZONES]
    .reverse()
    .filter((zone) => counts[zone] > 0)
    .map((zone) => {
      const height = daysPerColumn === 1 ? DAY_BAR_HEIGHTS[zone] : (HEIGHT * counts[zone]) / daysPerColumn;
      y -= height;
      return renderRectangle({ ...bounds, y, height }, BAR_COLORS[zone]);
    });
}

function renderChart(days, daysPerColumn, showsFlares) {
  const columns = splitIntoColumns(days, daysPerColumn);
  const columnWidth = WIDTH / columns.length;
  const dayWidth = columnWidth / daysPerColumn;
  const bars = columns.map((column, index) =>
    renderColumn(column, daysPerColumn, { x: (index + 0.1) * columnWidth, width: columnWidth * 0.8 }),
  );
  const flareMarks = days.map(
    ({ hasFlare }, index) =>
      hasFlare && renderRectangle({ ...FLARE_MARK, x: index * dayWidth, width: dayWidth }, COLORS.text),
  );
  const baseline = renderRectangle({ x: 0, y: HEIGHT, width: WIDTH, height: 1 }, COLORS.outline);
  return markup`<svg viewBox="0 0 ${WIDTH} ${HEIGHT + 12}" aria-hidden="true">${baseline}${bars}${showsFlares && flareMarks}</svg>`;
}

function renderZoneTile(zone, count) {
  const { text, container } = COLORS.tones[zone];
  return markup`<div class="tile" style="color: ${text}; background: ${container}; border-left: 6px solid ${BAR_COLORS[zone]}">
    <strong>${i18n.t(`zones.${zone}`)} · ${translate('dayCount', { count })}</strong><br>${translate(`zoneMeanings.${zone}`)}
  </div>`;
}

/** Renders the days in each zone and their chart. Flares are marked only when the report includes them. */
export function renderZones({ days, sections }) {
  const counts = countZones(days);
  const daysPerColumn = getDaysPerColumn(days.length);
  const showsFlares = sections.flares?.length > 0;
  const axisDays = days.length > 2 ? [days[0], days[Math.floor(days.length / 2)], days.at(-1)] : days;
  return markup`
    <div class="row">${ZONES.map((zone) => renderZoneTile(zone, counts[zone]))}</div>
    ${renderChart(days, daysPerColumn, showsFlares)}
    <div class="row caption">${axisDays.map(({ date }) => markup`<span>${formatShortDate(date)}</span>`)}</div>
    <p class="caption">
      ${translate('zoneCaption', { zoneDayCount: sections.zones.length, dayCount: days.length })}
      ${translate('columnCaption', { count: daysPerColumn })}
      ${showsFlares && translate('flareCaption')}
    </p>`;
}
