import {
  QUEST_NAMES,
  SUMMARY_STEP_INDEX,
  createDecision,
  getResumeStepIndex,
  groupDecisions,
  normalizeDecision,
  validateSteps,
} from './decisions';

function buildDecision({ answers = [], ...fields }) {
  const quests = QUEST_NAMES.map((name, index) => ({ name, answer: answers[index] ?? '' }));
  return { ...createDecision({ id: 'a', now: new Date(0) }), question: 'Move house?', quests, ...fields };
}

test('a draft needs only its question', () => {
  expect(validateSteps(buildDecision({})).filter(Boolean)).toEqual([]);
});

test('a blank question is an error on the first step', () => {
  expect(validateSteps(buildDecision({ question: ' ' }))[0]).toEqual({ key: 'decision.questionRequired' });
});

test('an answer over the limit is an error on its own step', () => {
  const errors = validateSteps(buildDecision({ answers: ['', 'x'.repeat(10_001)] }));

  expect(errors.findIndex(Boolean)).toBe(2);
});

test('a final decision needs an outcome', () => {
  const errors = validateSteps(buildDecision({}), { isFinal: true });

  expect(errors[SUMMARY_STEP_INDEX]).toEqual({ key: 'decision.outcomeRequired' });
});

test('clearing the outcome makes a decision a draft again', () => {
  const decision = buildDecision({ outcome: ' ', decidedAt: '2027-02-09T10:00:00.000Z' });

  expect(normalizeDecision(decision).decidedAt).toBeNull();
});

test.each([
  [{ question: '' }, 0],
  [{}, 1],
  [{ answers: ['', 'Tense'] }, 3],
  [{ answers: ['', '', '', 'Not now'] }, SUMMARY_STEP_INDEX],
  [{ outcome: 'Stay' }, SUMMARY_STEP_INDEX],
])('a decision with %j resumes at step %d', (fields, expectedStepIndex) => {
  expect(getResumeStepIndex(buildDecision(fields))).toBe(expectedStepIndex);
});

test('drafts and past decisions are listed apart, most recent first', () => {
  const groups = groupDecisions([
    { id: 'olderDraft', createdAt: '2027-01-01T00:00:00.000Z' },
    { id: 'newerPast', decidedAt: '2027-02-01T00:00:00.000Z' },
    { id: 'newerDraft', createdAt: '2027-02-01T00:00:00.000Z', decidedAt: null },
    { id: 'olderPast', decidedAt: '2027-01-01T00:00:00.000Z' },
  ]);

  expect(groups).toMatchObject({
    drafts: [{ id: 'newerDraft' }, { id: 'olderDraft' }],
    pastDecisions: [{ id: 'newerPast' }, { id: 'olderPast' }],
  });
});
