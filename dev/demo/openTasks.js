import { saveItem } from 'frontend/domain/changes';
import { shiftDate } from 'frontend/domain/dates';
import { createTask } from 'frontend/domain/tasks';

export function buildOpenTasks({ today, now }) {
  return [
    { title: 'Send the grant draft', urgent: true, load: 'high', dueDate: today },
    { title: 'Book the dentist', urgent: true, dueDate: shiftDate(today, 2) },
    { title: 'Reply to the landlord', urgent: true, dueDate: shiftDate(today, 4) },
    { title: 'Tax forms', urgent: true, load: 'high', dueDate: shiftDate(today, 19) },
    { title: 'Order new earplugs' },
    { title: 'Sort the hall cupboard', load: 'high' },
    { title: 'Water the plants', recurrence: 'weekly', dueDate: shiftDate(today, 1) },
  ].map((fields, index) => saveItem('task', createTask({ id: `demo-task-${index}`, now, ...fields })));
}
