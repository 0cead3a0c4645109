import { subDays } from 'date-fns/subDays';
import { saveItem } from 'frontend/domain/changes';
import { QUEST_NAMES, createDecision } from 'frontend/domain/decisions';

const DECISIONS = [
  {
    daysAgo: 1,
    question: 'Do I go to Priya’s birthday on Saturday?',
    answers: ['It is in a loud bar. About 20 people.', 'Tight shoulders for the bar, warm for seeing her.'],
    outcome: '',
  },
  {
    daysAgo: 12,
    question: 'Do I take the extra Friday shift?',
    answers: [
      'It pays for the dentist. It is four weeks only.',
      'My stomach drops when I picture Fridays.',
      'Having one day with nothing in it.',
      'A rest day that I don’t have right now.',
    ],
    outcome: 'Not this month. I’ll ask again in spring.',
  },
];

const SPINNERS = [
  {
    name: 'What’s for dinner?',
    options: ['Noodles', 'Toast', 'Soup', 'Leftovers', 'Eggs', 'Rice bowl'],
    lastResult: 'Noodles',
  },
  { name: 'Which room first?', options: ['Kitchen', 'Desk', 'Bathroom'] },
];

export function buildDecisions({ now }) {
  const decisions = DECISIONS.map(({ daysAgo, question, answers, outcome }, decisionIndex) => {
    const decision = createDecision({ id: `demo-decision-${decisionIndex}`, now: subDays(now, daysAgo) });
    const quests = QUEST_NAMES.map((name, index) => ({ name, answer: answers[index] ?? '' }));
    return saveItem('decision', {
      ...decision,
      question,
      quests,
      outcome,
      decidedAt: outcome ? decision.createdAt : null,
    });
  });
  const spinners = SPINNERS.map((spinner, index) =>
    saveItem('spinner', { id: `demo-spinner-${index}`, ...spinner }),
  );
  return [...decisions, ...spinners];
}
