import { sortByField } from './sorting';
import { getLimits, validateText } from './validation';

const LIMITS = getLimits('decision');

export const QUEST_NAMES = ['Facts', 'Body', 'Values', 'Capacity'];

// The steps are the question, then one for each quest, then the summary.
export const FIRST_QUEST_STEP_INDEX = 1;
export const SUMMARY_STEP_INDEX = FIRST_QUEST_STEP_INDEX + QUEST_NAMES.length;

export function createDecision({ id, now }) {
  const quests = QUEST_NAMES.map((name) => ({ name, answer: '' }));
  return { id, question: '', quests, outcome: '', createdAt: now.toISOString(), decidedAt: null };
}

export function setQuestAnswer(decision, questIndex, answer) {
  const quests = decision.quests.map((quest, index) => (index === questIndex ? { ...quest, answer } : quest));
  return { ...decision, quests };
}

/** Trims the texts. A decision without an outcome is a draft, so it has no decidedAt. */
export function normalizeDecision(decision) {
  const outcome = (decision.outcome ?? '').trim();
  return {
    ...decision,
    question: decision.question.trim(),
    quests: decision.quests.map((quest) => ({ ...quest, answer: quest.answer.trim() })),
    outcome,
    decidedAt: (outcome && decision.decidedAt) || null,
  };
}

/** Returns an error or null for each step. With isFinal, the outcome is required. */
export function validateSteps({ question, quests, outcome = '' }, { isFinal } = {}) {
  return [
    validateText(question, LIMITS.question, 'decision.questionRequired'),
    ...quests.map(({ answer }) => validateText(answer, LIMITS.quests.items.answer)),
    validateText(outcome, LIMITS.outcome, isFinal && 'decision.outcomeRequired'),
  ];
}

export function countAnswers({ quests }) {
  return quests.filter(({ answer }) => answer).length;
}

/** Returns the step after the last one that the member filled in. */
export function getResumeStepIndex({ question, quests, outcome }) {
  if (!question) return 0;
  if (outcome) return SUMMARY_STEP_INDEX;
  return FIRST_QUEST_STEP_INDEX + quests.findLastIndex(({ answer }) => answer) + 1;
}

/** Returns `{ drafts, pastDecisions }`, each with the most recent first. */
export function groupDecisions(decisions) {
  const drafts = decisions.filter(({ decidedAt }) => !decidedAt);
  const pastDecisions = decisions.filter(({ decidedAt }) => decidedAt);
  return {
    drafts: sortByField(drafts, 'createdAt').reverse(),
    pastDecisions: sortByField(pastDecisions, 'decidedAt').reverse(),
  };
}
