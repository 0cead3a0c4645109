// Check-ins, completions and recovery actions, produced by the app's own domain functions.
import { createDatedId, saveItem } from 'frontend/domain/changes';
import { buildCheckIn } from 'frontend/domain/checkIns';
import { getDayStart, shiftDate } from 'frontend/domain/dates';
import { buildQuestionnaire, selectAskedParts } from 'frontend/domain/dimensions';
import { completeTask, createTask } from 'frontend/domain/tasks';
import { i18n } from 'frontend/locales/i18n';

// The days before today, most recent first, repeating. G: GO, B: a busy GO day, C: Caution, S: Stop, -: no check-in.
const DAY_PATTERN = 'GGGGCSSBGGCG-GGCSCBGGGCGG-GG';

const STRAINED_VALUES = {
  G: [
    { 'mental:nextThing': 0.5 },
    { 'social:company': 0.5 },
    { 'environmental:interruption': 0.5, 'physical:eaten': 0.5 },
  ],
  C: [
    { 'physical:eaten': 0, 'physical:sleep': 5.5, 'physical:movement': 0.5, 'mental:message': 0.5 },
    { 'environmental:interruption': 1, 'emotional:thought': 0.5 },
  ],
  S: [
    {
      'physical:eaten': 0,
      'physical:sleep': 4,
      'physical:movement': 0,
      'emotional:overload': 1,
      'social:reply': 0.5,
    },
  ],
};
const CHECK_IN_TIMES = { morning: '08:40', midday: '13:10', evening: '20:25' };
const TASK_COUNTS = { B: 7, G: 2, C: 1, S: 0, '-': 0 };
const TASK_TITLES = [
  'Laundry',
  'Call the pharmacy',
  'Answer Priya’s email',
  'Groceries',
  'Take out the recycling',
  'Pay the phone bill',
  'Tidy the desk',
  'Post the parcel',
];
const WENT_WELL = [
  'Walked to the river',
  'Said no to an extra meeting',
  'Cooked real food',
  '',
  'Finished the chapter',
];
const RECOVERY_ACTIONS = [
  { id: 'demo-toast', zone: 'Caution', text: 'Toast and tea, away from the screen', order: 0 },
  { id: 'demo-blanket', zone: 'Caution', text: 'Ten minutes under the heavy blanket', order: 1 },
  { id: 'demo-lights', zone: 'Stop', text: 'Lights off, headphones on', order: 0 },
  { id: 'demo-dog', zone: 'Stop', text: 'Lie on the floor with the dog', order: 1 },
];

const questionnaire = buildQuestionnaire([], [], i18n.t);
const pickCyclically = (options, index) => options[index % options.length];

function buildUnstrainedValues() {
  const questions = questionnaire.flatMap((part) => part.questions);
  const values = Object.fromEntries(
    questions.map(({ id, thresholds }) => [id, thresholds.stop === 0 ? 1 : 0]),
  );
  return { ...values, 'physical:sleep': 7.5 };
}

function buildCheckIns(localDate, dayCode, daysAgo) {
  if (dayCode === '-') return [];
  return Object.entries(CHECK_IN_TIMES).map(([kind, time], kindIndex) => {
    const hasRecovered = kind === 'evening' && daysAgo % 2 === 0;
    const strainCode = (hasRecovered ? { S: 'C' } : { S: 'S', C: 'C' })[dayCode] ?? 'G';
    const values = {
      ...buildUnstrainedValues(),
      ...pickCyclically(STRAINED_VALUES[strainCode], daysAgo + kindIndex),
    };
    const wentWell = kind === 'evening' ? pickCyclically(WENT_WELL, daysAgo) : '';
    const draft = { uniqueId: kind, kind, localDate, values, wentWell };
    return saveItem(
      'checkIn',
      buildCheckIn(draft, selectAskedParts(questionnaire, kind), getDayStart(localDate, time)),
    );
  });
}

function buildRecoveryUses(localDate, dayCode, daysAgo) {
  const actions = RECOVERY_ACTIONS.filter(({ zone }) => zone[0] === dayCode);
  if (actions.length === 0) return [];
  const recoveryActionId = actions[daysAgo % 3 === 0 ? 1 : 0].id;
  const at = getDayStart(localDate, '13:20').toISOString();
  return [
    saveItem('recoveryActionUse', { id: createDatedId(localDate, 'use'), recoveryActionId, at, localDate }),
  ];
}

function buildDoneTasks(localDate, dayCode, daysAgo) {
  return Array.from({ length: TASK_COUNTS[dayCode] }).flatMap((_, index) => {
    const now = getDayStart(localDate, `${10 + index}:15`);
    const title = pickCyclically(TASK_TITLES, daysAgo + index);
    return completeTask(createTask({ id: `demo-done-${daysAgo}-${index}`, now, title }), localDate, now);
  });
}

/** Returns the pattern's code for the day daysAgo (1 or more) before today. */
export function getDayCode(daysAgo) {
  return pickCyclically(DAY_PATTERN, daysAgo - 1);
}

export function buildDailyHistory({ today, dayCount }) {
  const changes = RECOVERY_ACTIONS.map((action) => saveItem('recoveryAction', action));
  const createdAt = getDayStart(shiftDate(today, -dayCount));
  const routine = createTask({
    id: 'demo-meds',
    now: createdAt,
    title: 'Take morning meds',
    recurrence: 'daily',
  });
  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo--) {
    const localDate = shiftDate(today, -daysAgo);
    const dayCode = getDayCode(daysAgo);
    changes.push(
      ...buildCheckIns(localDate, dayCode, daysAgo),
      ...completeTask({ ...routine, dueDate: localDate }, localDate, getDayStart(localDate, '08:45')),
      ...buildDoneTasks(localDate, dayCode, daysAgo),
      ...buildRecoveryUses(localDate, dayCode, daysAgo),
    );
  }
  return changes;
}
