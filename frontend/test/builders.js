// Builders of valid changes for tests. Jest and Playwright share them.
import { createDatedId, saveItem } from '../domain/changes';
import { getLocalDate } from '../domain/dates';
import { createTask } from '../domain/tasks';

let idCount = 0;

export function createTestId() {
  idCount++;
  return `id-${idCount}`;
}

export function buildTask(fields) {
  return saveItem(
    'task',
    createTask({ id: createTestId(), now: new Date(0), title: 'Book the dentist', ...fields }),
  );
}

/** @param at a Date */
export function buildCheckIn({ at, zone = 'GO', ...fields }) {
  const localDate = getLocalDate(at);
  const dimensionScores = { physical: { GO: 0, Caution: 0.5, Stop: 1 }[zone] };
  const id = createDatedId(localDate, createTestId());
  return saveItem('checkIn', {
    id,
    kind: 'morning',
    at: at.toISOString(),
    localDate,
    answers: [],
    dimensionScores,
    zone,
    ...fields,
  });
}

export function buildRecoveryAction(fields) {
  return saveItem('recoveryAction', {
    id: createTestId(),
    zone: 'Caution',
    text: 'Toast and tea',
    order: 0,
    ...fields,
  });
}
