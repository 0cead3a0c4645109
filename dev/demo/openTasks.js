import { saveItem } from 'frontend/domain/changes';
import { shiftDate } from 'frontend/domain/dates';
import { createTask, normalizeTask } from 'frontend/domain/tasks';

const buildSteps = (...texts) => texts.map((text) => ({ text, done: false }));

export function buildOpenTasks({ today, now }) {
  return [
    {
      title: 'Send the grant draft',
      urgent: true,
      load: 'high',
      dueDate: today,
      steps: buildSteps(
        'Open the draft',
        'Read the last paragraph',
        'Fill in the budget line',
        'Email it to Priya',
      ),
    },
    { title: 'Book the dentist', urgent: true, dueDate: shiftDate(today, 2) },
    { title: 'Reply to the landlord', urgent: true, dueDate: shiftDate(today, 4) },
    { title: 'Tax forms', urgent: true, load: 'high', dueDate: shiftDate(today, 19) },
    { title: 'Order new earplugs' },
    { title: 'Sort the hall cupboard', load: 'high' },
    { title: 'Water the plants', recurrence: 'weekly', dueDate: shiftDate(today, 1) },
    { title: 'Feed the dog', recurrence: 'daily', isEssential: true, lastDoneDate: shiftDate(today, -1) },
    { title: 'Put the bins out', recurrence: 'daysOfWeek', daysOfWeek: [1, 4] },
    {
      title: 'Wash my hair',
      recurrence: 'interval',
      intervalDays: 3,
      dueDate: shiftDate(today, 2),
      steps: buildSteps('Find a towel', 'Run the water', 'Wash and rinse'),
    },
    { title: 'Pay the rent', urgent: true, recurrence: 'monthly', dayOfMonth: 31 },
  ].map((fields, index) =>
    saveItem('task', normalizeTask(createTask({ id: `demo-task-${index}`, now, ...fields }), today)),
  );
}
