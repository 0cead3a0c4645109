import { hasBeenAway, hasPauseEnded, isPausedOn } from './pause';

const TODAY = '2027-02-20';

test.each([
  [{}, false, false],
  [{ isPaused: true, pausedUntil: null }, true, false],
  [{ isPaused: true, pausedUntil: '2027-02-21' }, true, false],
  [{ isPaused: true, pausedUntil: TODAY }, false, true],
  [{ isPaused: false, pausedUntil: '2027-02-21' }, false, false],
])('%j is paused=%s and ended=%s', (user, expectedPaused, expectedEnded) => {
  expect([isPausedOn(user, TODAY), hasPauseEnded(user, TODAY)]).toEqual([expectedPaused, expectedEnded]);
});

test.each([
  ['6 days are not an absence', '2027-02-14', [], false],
  ['7 days are an absence', '2027-02-13', [], true],
  ['activity on another phone is not an absence', '2027-02-08', ['2027-02-12', '2027-02-17'], false],
  ['an absence outlasts check-ins made since the return', '2027-02-01', ['2027-02-19', TODAY], true],
  ['a new account has no absence', undefined, [], false],
  ['a new phone counts from the last activity', undefined, ['2027-02-10', TODAY], true],
  ['a new phone ignores older gaps', undefined, ['2027-01-20', '2027-02-19'], false],
])('%s', (_name, lastVisitDate, activeDates, expectedResult) => {
  expect(hasBeenAway(lastVisitDate, activeDates, TODAY)).toBe(expectedResult);
});
