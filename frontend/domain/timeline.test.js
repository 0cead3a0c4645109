import {
  createTimelineLayout,
  getDateAtX,
  getDateCenterX,
  getScrollOffset,
  getSpan,
  listPeriodStarts,
  listTileIndexes,
} from './timeline';

/** In the weeks scale, a viewportWidth of 280 makes a day 10 wide. */
function createLayout(dates, scale = 'weeks') {
  return createTimelineLayout({ dates, scale, viewportWidth: 280 });
}

test('a short range fills the viewport', () => {
  expect(createLayout(['2027-02-09']).width).toBe(280);
});

test('a layout covers its dates in any order, with a margin on each side', () => {
  expect(createLayout(['2027-03-31', '2027-02-04'])).toMatchObject({ startDate: '2027-02-01', dayCount: 62 });
});

test.each(['2027-03-13', '2027-03-14', '2027-03-15', '2027-11-07', '2028-02-29'])(
  '%s maps to an x that maps back to it',
  (date) => {
    const layout = createLayout(['2027-01-01', '2028-12-31'], 'months');

    expect(getDateAtX(layout, getDateCenterX(layout, date))).toBe(date);
  },
);

test('a span includes its end date', () => {
  const layout = createLayout(['2027-02-04']);

  expect(getSpan(layout, { start: '2027-02-04', end: '2027-02-08' }, 26)).toEqual({ x: 30, width: 50 });
});

test('a one-day span widens about its centre', () => {
  const layout = createLayout(['2027-02-04']);

  expect(getSpan(layout, { start: '2027-02-04', end: '2027-02-04' }, 26)).toEqual({ x: 22, width: 26 });
});

test('weeks start on Monday, including the one that is partly visible', () => {
  expect(listPeriodStarts(createLayout(['2027-02-04']), 30, 150)).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
  ]);
});

test('months continue across a new year', () => {
  const layout = createLayout(['2026-12-20'], 'months');

  expect(listPeriodStarts(layout, 0, 200)).toEqual(['2026-12-01', '2027-01-01', '2027-02-01']);
});

test.each([
  ['2027-02-04', 0],
  ['2027-03-01', 210],
  ['2027-03-31', 340],
])('the scroll offset for %s is %d', (date, expectedOffset) => {
  expect(getScrollOffset(createLayout(['2027-02-04', '2027-03-31']), date)).toBe(expectedOffset);
});

test('a range of decades draws four tiles', () => {
  expect(listTileIndexes(createLayout(['2000-01-01', '2060-01-01']), 2900)).toEqual([9, 10, 11, 12]);
});

test('no tile lies outside the layout', () => {
  expect(listTileIndexes(createLayout(['2027-02-09']), 0)).toEqual([0]);
});
