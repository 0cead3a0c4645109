import {
  buildCheckIn,
  buildPickedCheckIn,
  copyLastAnswers,
  createDraft,
  findCurrentCheckIn,
  findLastAnsweredCheckIn,
  findNextCheckInTime,
  isDraftAbandoned,
  isDraftExpired,
  scoreAnswers,
  suggestCheckInKind,
  validateAnswer,
} from './checkIns';
import { buildQuestionnaire, selectAskedParts } from './dimensions';
import { USER_DEFAULTS } from './user';

const questionnaire = buildQuestionnaire([], [], (key) => key);
const morningParts = selectAskedParts(questionnaire, 'morning');
const createTime = (timeOfDay) => new Date(`2027-02-09T${timeOfDay}`);

test('a score is the weighted mean of the answered questions', () => {
  const values = { 'physical:eaten': 0, 'physical:movement': 1 };

  expect(scoreAnswers(morningParts, values).dimensionScores).toEqual({ physical: 1 / 3 });
});

test('no answers give no zone', () => {
  expect(scoreAnswers(morningParts, {})).toEqual({ answers: [], dimensionScores: {}, zone: null });
});

test('F18: a decimal comma is read as a decimal point', () => {
  expect(scoreAnswers(morningParts, { 'physical:sleep': '6,5' }).answers).toMatchObject([{ value: 6.5 }]);
});

test('F18: a blank number is unanswered, not 0', () => {
  expect(scoreAnswers(morningParts, { 'physical:sleep': ' ' }).answers).toEqual([]);
});

test.each(['25', '-1', 'six', '6.5.1', '1e1'])('%j is not a valid number of hours', (text) => {
  expect(validateAnswer({ maxValue: 24 }, text)).toMatchObject({ key: 'validation.numberInRange' });
});

test('hours slept is asked in the morning only', () => {
  const questionIds = selectAskedParts(questionnaire, 'evening')[0].questions.map(({ id }) => id);

  expect(questionIds).toEqual(['physical:eaten', 'physical:movement']);
});

test('a later check-in without a zone leaves the current zone', () => {
  const checkIns = [
    { id: 'first', at: createTime('09:00').toISOString(), zone: 'Stop' },
    { id: 'second', at: createTime('10:00').toISOString(), zone: null },
  ];

  expect(findCurrentCheckIn(checkIns, '2027-02-09', '00:00').id).toBe('first');
});

test.each([
  ['08:00', [], 'morning'],
  ['11:00', ['morning'], 'midday'],
  ['14:00', [], 'midday'],
  ['18:00', [], 'evening'],
])('at %s after %j the suggested kind is %s', (timeOfDay, completedKinds, expectedKind) => {
  expect(suggestCheckInKind(USER_DEFAULTS, createTime(timeOfDay), completedKinds)).toBe(expectedKind);
});

test('the next check-in skips a kind that is already done', () => {
  expect(findNextCheckInTime(USER_DEFAULTS, createTime('08:00'), ['morning'])).toBe('13:00');
});

test('a draft expires after 3 hours', () => {
  const draft = createDraft({ now: createTime('09:00') });

  expect(['11:59', '12:00'].map((timeOfDay) => isDraftExpired(draft, createTime(timeOfDay)))).toEqual([
    false,
    true,
  ]);
});

test('the next check-in follows the order of the member’s day', () => {
  expect(findNextCheckInTime({ ...USER_DEFAULTS, dayStartTime: '18:00' }, createTime('19:00'), [])).toBe(
    '20:00',
  );
});

describe('short check-ins', () => {
  const now = createTime('09:00');
  const buildDraft = (values = {}) => ({
    ...createDraft({ uniqueId: 'draft', kind: 'morning', now }),
    values,
  });
  const lastCheckIn = buildCheckIn(
    buildDraft({ 'physical:eaten': 0, 'physical:sleep': '7' }),
    morningParts,
    now,
  );

  test('a picked zone has no scores and no computed zone', () => {
    const { answers, dimensionScores, zone, selectedZone } = buildPickedCheckIn(
      buildDraft(),
      morningParts,
      now,
      'Stop',
    );

    expect([answers, dimensionScores, zone, selectedZone]).toEqual([[], {}, null, 'Stop']);
  });

  test('a picked zone keeps given answers and drops copied ones', () => {
    const draft = copyLastAnswers(buildDraft({ 'mental:message': 1 }), lastCheckIn, questionnaire);

    expect(buildPickedCheckIn(draft, morningParts, now, 'Stop').dimensionScores).toEqual({ mental: 0 });
  });

  test('copying keeps an answer that the draft already has', () => {
    const draft = copyLastAnswers(buildDraft({ 'physical:eaten': 1 }), lastCheckIn, questionnaire);

    expect(draft.values).toEqual({ 'physical:eaten': 1, 'physical:sleep': 7 });
  });

  test('copying leaves out a question that has been reworded', () => {
    const answers = lastCheckIn.answers.map((answer) => ({ ...answer, text: 'Earlier wording' }));

    expect(copyLastAnswers(buildDraft(), { ...lastCheckIn, answers }, questionnaire).values).toEqual({});
  });

  test('a picked zone does not replace the last answers', () => {
    const pickedCheckIn = buildPickedCheckIn(buildDraft(), morningParts, createTime('12:00'), 'GO');

    expect(findLastAnsweredCheckIn([lastCheckIn, pickedCheckIn])).toBe(lastCheckIn);
  });
});

test.each([
  ['00:45', 'evening'],
  ['09:00', 'morning'],
  ['15:00', 'midday'],
  ['23:00', 'evening'],
])('with an evening review after midnight, %s suggests %s', (time, expectedKind) => {
  const user = { checkinTimes: { morning: '09:00', evening: '00:30' }, dayStartTime: '00:00' };

  expect(suggestCheckInKind(user, new Date(`2027-02-09T${time}`), [])).toBe(expectedKind);
});

test('an expired draft is not abandoned while the member is answering it', () => {
  const draft = { openedAt: new Date('2027-02-09T09:00'), activeAt: new Date('2027-02-09T11:58') };

  expect(isDraftAbandoned(draft, new Date('2027-02-09T12:01'))).toBe(false);
});
