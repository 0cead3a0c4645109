import { saveItem } from 'frontend/domain/changes';
import { shiftDate } from 'frontend/domain/dates';
import { createTask } from 'frontend/domain/tasks';

// Each number is a count of days from today. A mini-goal in the past is reached.
const PROJECTS = [
  {
    title: 'Grant application',
    start: -12,
    end: 33,
    miniGoals: { 'Read the guidance': -8, 'First draft': -1, 'Budget page': 17, 'Send it in': 29 },
    taskTitles: ['Ask Priya for a reference'],
  },
  {
    title: 'Move house',
    start: 6,
    end: 62,
    miniGoals: { 'Three viewings': 12, 'Book the van': 35, 'Keys in hand': 58 },
    taskTitles: ['Collect boxes'],
  },
  {
    title: 'Balcony garden',
    start: 28,
    end: 78,
    miniGoals: { 'Sow the herbs': 45, 'Plant them out': 73 },
    taskTitles: [],
  },
];

export function buildProjects({ today, now }) {
  return PROJECTS.flatMap(({ title, start, end, miniGoals, taskTitles }, projectIndex) => {
    const projectId = `demo-project-${projectIndex}`;
    return [
      saveItem('project', {
        id: projectId,
        title,
        start: shiftDate(today, start),
        end: shiftDate(today, end),
      }),
      ...Object.entries(miniGoals).map(([miniGoalTitle, dayCount], index) =>
        saveItem('miniGoal', {
          id: `${projectId}-goal-${index}`,
          projectId,
          title: miniGoalTitle,
          due: shiftDate(today, dayCount),
          done: dayCount < 0,
        }),
      ),
      ...taskTitles.map((taskTitle, index) =>
        saveItem('task', createTask({ id: `${projectId}-task-${index}`, now, title: taskTitle, projectId })),
      ),
    ];
  });
}
