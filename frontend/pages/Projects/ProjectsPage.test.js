import { act, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { buildCheckIn, buildTask } from '../../test/builders';
import { buildMiniGoal, buildProject } from '../../test/projectBuilders';
import { enterText, pressControl, readStoredItems, renderApp } from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

const project = buildProject();
const openMiniGoal = buildMiniGoal(project);
const reachedMiniGoal = buildMiniGoal(project, { title: 'Three viewings', due: '2027-02-03', done: true });

async function openProjects({
  subscription = 'active',
  changes = [project, openMiniGoal, reachedMiniGoal],
} = {}) {
  const services = await renderApp({ user: { subscription }, changes });
  await pressControl('Projects', 'tab');
  return services;
}

async function pickDate(fieldName, date) {
  await pressControl(fieldName);
  act(() => screen.UNSAFE_getByProps({ mode: 'single' }).props.onConfirm({ date: parseISO(date) }));
}

async function readDueDates(services) {
  return (await readStoredItems(services, 'miniGoal')).map(({ due }) => due).sort();
}

test('a free member sees the offer', async () => {
  await openProjects({ subscription: 'free', changes: [] });

  expect(await screen.findByRole('button', { name: /Subscribe/ })).toBeOnTheScreen();
});

test('in Stop, a free member sees no offer, even after asking for projects', async () => {
  await openProjects({ subscription: 'free', changes: [buildCheckIn({ at: TEST_NOW, zone: 'Stop' })] });

  await pressControl('Show them anyway');

  expect(screen.getByRole('button', { name: 'See Evenkeel Plus' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).not.toBeOnTheScreen();
});

test('an expired subscription leaves projects readable and not editable', async () => {
  await openProjects({ subscription: 'expired' });

  expect(screen.getByText(/Evenkeel Plus has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Book the van' })).toBeDisabled();
  expect(screen.queryAllByRole('button', { name: /^(Edit|Add)/ })).toEqual([]);
});

test('a new project is selected on the timeline', async () => {
  await openProjects();

  await pressControl('Add a project');
  await enterText('Project name', 'Balcony garden');
  await pressControl('Save');

  expect(await screen.findByRole('radio', { name: /^Balcony garden, 9 February to 9 March/ })).toBeChecked();
});

test('a blank name and an end before the start are each explained', async () => {
  await openProjects({ changes: [] });
  await pressControl('Add a project');

  await pickDate(/^Ends/, '2027-02-08');
  await pressControl('Save');

  expect(screen.getByText('Give it a name. A few words are enough.')).toBeOnTheScreen();
  expect(screen.getByText('Choose an end that is on or after the start.')).toBeOnTheScreen();
});

test.each([
  ['Move them too', ['2027-02-03', '2027-02-22']],
  ['Keep their dates', ['2027-02-03', '2027-02-15']],
])('moving a project and choosing "%s"', async (answer, expectedDueDates) => {
  const services = await openProjects();
  await pressControl('Edit the dates of Move house');
  await pressControl('A week later');
  await pressControl('Save');

  await pressControl(answer);

  expect(await readStoredItems(services, 'project')).toMatchObject([
    { start: '2027-02-08', end: '2027-02-27' },
  ]);
  expect(await readDueDates(services)).toEqual(expectedDueDates);
});

test.each([
  ['Extend the project', '2027-03-05'],
  ['Keep the project’s dates', '2027-02-20'],
])('saving a mini-goal after the end and choosing "%s"', async (answer, expectedEnd) => {
  const services = await openProjects({ changes: [project] });
  await pressControl('Add a mini-goal');
  await enterText('Mini-goal', 'Unpack');
  await pickDate(/^Date/, '2027-03-05');
  await pressControl('Save');

  await pressControl(answer);

  expect(await readStoredItems(services, 'project')).toMatchObject([{ end: expectedEnd }]);
  expect(await readDueDates(services)).toEqual(['2027-03-05']);
});

test('a reached mini-goal collapses into the summary', async () => {
  await openProjects();

  await pressControl('Book the van', 'checkbox');

  expect(screen.getByRole('button', { name: '2 mini-goals reached' })).toBeCollapsed();
  expect(screen.queryByRole('checkbox', { name: 'Book the van' })).not.toBeOnTheScreen();
});

test('progress includes a linked task completed last year', async () => {
  const task = buildTask({ projectId: project.id, status: 'done', completedAt: '2026-03-01T10:00:00.000Z' });

  await openProjects({ changes: [project, openMiniGoal, task] });

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('deleting a project deletes its mini-goals and keeps its tasks', async () => {
  const services = await openProjects({
    changes: [project, openMiniGoal, buildTask({ projectId: project.id })],
  });

  await pressControl('Edit project');
  await pressControl('Delete project');

  expect(await readStoredItems(services, 'miniGoal')).toEqual([]);
  expect(await readStoredItems(services, 'task')).toHaveLength(1);
});

test('Undo restores a deleted project with its mini-goals', async () => {
  await openProjects();
  await pressControl('Edit project');
  await pressControl('Delete project');

  await pressControl('Undo');

  expect(await screen.findByRole('radio', { name: /^Move house.*1 of 2 done/ })).toBeOnTheScreen();
});

test('the sixth project is on the next page of the timeline', async () => {
  const changes = [1, 2, 3, 4, 5, 6].map((day) =>
    buildProject({ title: `Plan ${day}`, start: `2027-02-0${day}` }),
  );
  await openProjects({ changes });

  await pressControl('Next projects');

  expect(screen.getByRole('radio', { name: /^Plan 6/ })).toBeChecked();
});

test('the task editor unlinks a task from its project', async () => {
  const services = await openProjects({
    changes: [project, buildTask({ title: 'Boxes', projectId: project.id })],
  });
  await pressControl('Boxes');

  await pressControl('Project, Move house');
  await pressControl('No project', 'radio');
  await pressControl('Save');

  expect(await readStoredItems(services, 'task')).toMatchObject([{ projectId: null }]);
});
