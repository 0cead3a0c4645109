import { screen } from '@testing-library/react-native';
import { buildTask } from '../../test/builders';
import {
  chooseOption,
  enterText,
  pressControl,
  readStoredItems,
  renderApp,
  resumeAt,
} from '../../test/renderApp';

async function openNewTask(options) {
  const services = await renderApp(options);
  await pressControl('Add a task');
  return services;
}

test('a title is enough to add a task', async () => {
  await openNewTask();

  await enterText('Task', '  Buy stamps ');
  await pressControl('Save');

  expect(await screen.findByRole('checkbox', { name: 'Buy stamps' })).toBeOnTheScreen();
});

test('a blank title gets a message beside the field', async () => {
  await openNewTask();

  await pressControl('Save');

  expect(screen.getByText('A few words are enough.')).toBeOnTheScreen();
});

test('a weekdays task added on a Saturday is due on Monday', async () => {
  const services = await openNewTask({ now: '2027-02-13T10:00' });

  await enterText('Task', 'Shift notes');
  await chooseOption('Repeat', 'Weekdays');
  await pressControl('Save');

  expect(await readStoredItems(services, 'task')).toMatchObject([{ dueDate: '2027-02-15' }]);
});

test('a failed save is reported and keeps the text', async () => {
  const { storage } = await openNewTask();
  storage.multiSet = () => Promise.reject(new Error('disk full'));

  await enterText('Task', 'Buy stamps');
  await pressControl('Save');

  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Buy stamps');
});

test('leaving with typed text asks first', async () => {
  await openNewTask();

  await enterText('Task', 'Buy stamps');
  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('Undo restores a deleted task', async () => {
  const services = await renderApp({ changes: [buildTask({ title: 'Buy stamps' })] });
  await pressControl('Buy stamps');
  await pressControl('Delete task');
  expect(await readStoredItems(services, 'task')).toEqual([]);

  await pressControl('Undo');

  expect(await readStoredItems(services, 'task')).toMatchObject([{ title: 'Buy stamps' }]);
});

test('saving keeps a completion that synced while the editor was open', async () => {
  const task = buildTask({ title: 'Buy stamps' });
  const services = await renderApp({ changes: [task] });
  await pressControl('Buy stamps');
  await enterText('Task', 'Buy six stamps');
  const data = { ...task.data, status: 'done' };
  services.server.outgoingRecords.push({
    ...task,
    data,
    deleted: false,
    updatedAt: new Date('2027-02-09T09:31').toISOString(),
  });
  await resumeAt(services, '2027-02-09T09:32');

  await pressControl('Save');

  expect(await readStoredItems(services, 'task')).toMatchObject([
    { title: 'Buy six stamps', status: 'done' },
  ]);
});
