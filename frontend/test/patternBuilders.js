// Builders of history for the Patterns tests. Jest and Playwright share them.
import { saveItem } from '../domain/changes';
import { getDayStart, shiftDate } from '../domain/dates';
import { buildFlareEnd, buildFlareStart } from '../domain/flares';
import { createCompletion } from '../domain/tasks';
import { buildCheckIn, createTestId } from './builders';

/** Returns the items that changes save, only those of type when it is given. */
export function toItems(changes, type) {
  return changes.filter((change) => !type || change.type === type).map(({ id, data }) => ({ id, ...data }));
}

export function buildCheckInOn(date, zone, { time = '08:00', ...fields } = {}) {
  return buildCheckIn({ at: getDayStart(date, time), zone, ...fields });
}

export function buildCompletions(date, count, fields) {
  return Array.from({ length: count }, () => {
    const task = { id: createTestId(), title: 'Laundry', load: 'low' };
    return saveItem('taskCompletion', {
      ...createCompletion(task, date, getDayStart(date, '08:30')),
      ...fields,
    });
  });
}

/** Returns a GO check-in and six completions on date. */
export function buildBoomDay(date) {
  return [buildCheckInOn(date, 'GO'), ...buildCompletions(date, 6)];
}

/** Returns a boom day on date and a Stop dayOffset days later. */
export function buildBoomAndBust(date, dayOffset = 1) {
  return [...buildBoomDay(date), buildCheckInOn(shiftDate(date, dayOffset), 'Stop')];
}

/** Returns one GO check-in on each of dayCount dates from startDate. */
export function buildGoDays(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => buildCheckInOn(shiftDate(startDate, index), 'GO'));
}

/** start and end are local date-times such as '2027-02-01T08:00'. Without end the flare is ongoing. */
export function buildFlare({ start, end, ...fields }) {
  return saveItem('flare', {
    id: createTestId(),
    severity: 3,
    ...buildFlareStart(new Date(start)),
    ...buildFlareEnd(end && new Date(end)),
    ...fields,
  });
}

export function buildRecoveryUse(recoveryActionId, localDate, time) {
  const at = getDayStart(localDate, time).toISOString();
  return saveItem('recoveryActionUse', {
    id: `${localDate}:${createTestId()}`,
    recoveryActionId,
    at,
    localDate,
  });
}
