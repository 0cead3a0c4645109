import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Checkbox } from '../../components/inputs/Checkbox';
import { buildCheckIn, buildTask } from '../../test/builders';
import { enterText, flushPromises, pressControl, readStoredItems, renderApp } from '../../test/renderApp';
import { TEST_NOW, TEST_TODAY } from '../../test/testServices';

// Jest has no layout. Each quadrant is 200 by 200, and a task is at its quadrant's origin.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: ({ current: { props } }) => ({
    pageX: props.testID.endsWith('High') ? 200 : 0,
    pageY: props.testID.includes('notUrgent') ? 200 : 0,
    width: 200,
    height: 200,
  }),
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('../../components/inputs/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('../../components/inputs/Checkbox').Checkbox),
}));

const getQuadrant = (quadrantId) => within(screen.getByTestId(`quadrant-${quadrantId}`));

async function openTasks({ fontScale = 1, width = 390, ...options } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  const services = await renderApp(options);
  await pressControl('Tasks', 'tab');
  return services;
}

async function dragTask(task, translation, finalState = State.END) {
  const touch = { x: 20, y: 20, translationX: 0, translationY: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${task.id}`), [
      { state: State.BEGAN, ...touch },
      { state: State.ACTIVE, ...touch },
      { state: State.ACTIVE, ...touch, ...translation },
      { state: finalState, ...touch, ...translation },
    ]),
  );
  await flushPromises();
}

describe('moving a task', () => {
  const task = buildTask({ title: 'Tax forms' });

  test('a drop on another quadrant moves it there with a haptic', async () => {
    const { haptics } = await openTasks({ changes: [task] });

    await dragTask(task, { translationX: 250, translationY: -150 });

    expect(getQuadrant('urgentHigh').getByText('Tax forms')).toBeOnTheScreen();
    expect(haptics.playTap).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['outside the matrix', { translationX: 250, translationY: 400 }, State.END],
    ['that the system cancels', { translationX: 250, translationY: -150 }, State.CANCELLED],
  ])('a drag %s changes nothing', async (_description, translation, finalState) => {
    const services = await openTasks({ changes: [task] });

    await dragTask(task, translation, finalState);

    expect(await readStoredItems(services, 'task')).toMatchObject([{ urgent: false, load: 'low' }]);
  });

  test('a long press without a drag opens Move to', async () => {
    await openTasks({ changes: [task] });

    await dragTask(task, { translationX: 2 });

    expect(screen.getByRole('heading', { name: 'Move to' })).toBeOnTheScreen();
  });

  test('an accessibility action moves it', async () => {
    await openTasks({ changes: [task] });
    const title = screen.getByRole('button', { name: 'Tax forms' });
    const action = title.props.accessibilityActions.find(
      ({ label }) => label === 'Move to Urgent · Low energy',
    );

    fireEvent(title, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await flushPromises();

    expect(getQuadrant('urgentLow').getByText('Tax forms')).toBeOnTheScreen();
  });

  test('at 320 points and 200% text, a button moves it along the chosen axis', async () => {
    await openTasks({ changes: [task], user: { matrixAxis: 'complexity' }, width: 320, fontScale: 2 });

    await pressControl('Move “Tax forms”');
    await pressControl('Can wait · Complex', 'radio');

    expect(getQuadrant('notUrgentHigh').getByText('Tax forms')).toBeOnTheScreen();
  });
});

describe('quick add', () => {
  test('a title alone adds a task to the chosen quadrant', async () => {
    await openTasks();

    await pressControl('Add to Urgent · High energy');
    await enterText('Task', ' Tax forms ');
    await pressControl('Add');

    expect(getQuadrant('urgentHigh').getByRole('checkbox', { name: 'Tax forms' })).toBeOnTheScreen();
  });

  test('a blank title gets a message beside the field', async () => {
    await openTasks();

    await pressControl('Add task');
    await pressControl('Add');

    expect(screen.getByText('A few words are enough.')).toBeOnTheScreen();
  });

  test('the title survives closing the sheet and reaches the full editor', async () => {
    await openTasks();
    await pressControl('Add task');
    await enterText('Task', 'Tax forms');
    await pressControl('Close');

    await pressControl('Add task');
    await pressControl('More options');

    expect(await screen.findByLabelText('Notes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Tax forms');
  });
});

test('ticking a task renders no other row', async () => {
  const titles = ['Tax forms', 'Buy stamps', 'Book the dentist'];
  await openTasks({ changes: titles.map((title, index) => buildTask({ title, urgent: index === 2 })) });
  Checkbox.mockClear();

  await pressControl('Tax forms', 'checkbox');

  expect(screen.getByText('1 done today')).toBeOnTheScreen();
  expect(Checkbox.mock.calls.filter(([{ label }]) => label !== 'Tax forms')).toEqual([]);
});

test('a routine done today is listed as done, and a second tick undoes it', async () => {
  const routine = buildTask({ title: 'Feed the cat', recurrence: 'daily', dueDate: TEST_TODAY });
  const services = await openTasks({ changes: [routine] });
  await pressControl('Feed the cat', 'checkbox');
  await pressControl('See all 1');
  expect(screen.getByText('Done · next: tomorrow')).toBeOnTheScreen();

  await pressControl('Feed the cat', 'checkbox');

  expect(await readStoredItems(services, 'task')).toMatchObject([
    { dueDate: TEST_TODAY, lastDoneDate: null },
  ]);
});

test('search finds a task that the matrix does not show', async () => {
  const changes = Array.from({ length: 200 }, (_, index) => buildTask({ title: `Errand ${index}` }));
  await openTasks({ changes });

  await pressControl('Can wait · Low energy, 200 tasks');
  await enterText('Search tasks', 'errand 150');

  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Errand 150',
  ]);
});

test('a task completed last year can be reopened', async () => {
  const completion = { status: 'done', completedAt: '2026-03-01T10:00:00.000Z', lastDoneDate: '2026-03-01' };
  await openTasks({ changes: [buildTask({ title: 'Tax forms', ...completion })] });

  await pressControl('Completed tasks');
  await pressControl('Tax forms', 'checkbox');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Can wait · Low energy, 1 task' })).toBeOnTheScreen();
});

test('Stop shows no tasks until the member asks for them', async () => {
  await openTasks({
    changes: [buildCheckIn({ at: TEST_NOW, zone: 'Stop' }), buildTask({ title: 'Tax forms' })],
  });
  expect(screen.queryByText('Tax forms')).not.toBeOnTheScreen();

  await pressControl('Show them anyway');

  expect(screen.getByText('Tax forms')).toBeOnTheScreen();
});
