// Maps dates to x coordinates. A layout is `{ scale, startDate, dayCount, dayWidth, viewportWidth, width }`.
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, shiftDate, toDateString } from './dates';

const SCALES = {
  weeks: {
    visibleDayCount: 28,
    marginDayCount: 3,
    listPeriods: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
  },
  months: { visibleDayCount: 92, marginDayCount: 8, listPeriods: eachMonthOfInterval },
};

export const TIMELINE_SCALES = Object.keys(SCALES);

/** Returns a layout that includes every one of dates with a margin, and is at least viewportWidth wide. */
export function createTimelineLayout({ dates, scale, viewportWidth }) {
  const { visibleDayCount, marginDayCount } = SCALES[scale];
  const sortedDates = [...dates].sort();
  const startDate = shiftDate(sortedDates[0], -marginDayCount);
  const requiredDayCount = countDaysBetween(startDate, sortedDates.at(-1)) + 1 + marginDayCount;
  const dayCount = Math.max(visibleDayCount, requiredDayCount);
  const dayWidth = viewportWidth / visibleDayCount;
  return { scale, startDate, dayCount, dayWidth, viewportWidth, width: dayCount * dayWidth };
}

/** Returns the x at which date starts. */
export function getDateX({ startDate, dayWidth }, date) {
  return countDaysBetween(startDate, date) * dayWidth;
}

export function getDateCenterX(layout, date) {
  return getDateX(layout, date) + layout.dayWidth / 2;
}

export function getDateAtX({ startDate, dayWidth }, x) {
  return shiftDate(startDate, Math.floor(x / dayWidth));
}

/** Returns the `{ x, width }` that covers start to end inclusive, widened about its centre to minWidth. */
export function getSpan(layout, { start, end }, minWidth) {
  const exactWidth = (countDaysBetween(start, end) + 1) * layout.dayWidth;
  const width = Math.max(exactWidth, minWidth);
  return { x: getDateX(layout, start) - (width - exactWidth) / 2, width };
}

/** Returns the first date of each week or month that overlaps startX to endX. */
export function listPeriodStarts(layout, startX, endX) {
  const [start, end] = [startX, endX].map((x) => parseISO(getDateAtX(layout, x)));
  return SCALES[layout.scale].listPeriods({ start, end }).map(toDateString);
}

/** Returns the scroll offset that shows date a quarter of the way across the viewport, or as near as it can. */
export function getScrollOffset(layout, date) {
  const { width, viewportWidth } = layout;
  return Math.max(0, Math.min(getDateX(layout, date) - viewportWidth / 4, width - viewportWidth));
}

/** Returns the indexes of the viewport-wide tiles that are visible at scrollOffset, and one more on each side. */
export function listTileIndexes({ width, viewportWidth }, scrollOffset) {
  const firstVisibleIndex = Math.floor(scrollOffset / viewportWidth);
  return [-1, 0, 1, 2]
    .map((step) => firstVisibleIndex + step)
    .filter((index) => index >= 0 && index * viewportWidth < width);
}
