import { act, screen } from '@testing-library/react-native';
import { buildFlare } from '../../../test/patternBuilders';
import { enterText, pressControl, readStoredItems, renderApp, resumeAt } from '../../../test/renderApp';

const buildPastFlare = (day, fields) =>
  buildFlare({ start: `2027-01-${day}T08:00`, end: `2027-01-${day}T12:00`, ...fields });

async function openPatterns(options) {
  const services = await renderApp(options);
  await pressControl('Patterns', 'tab');
  return services;
}

async function pickDate(fieldName, date) {
  await pressControl(fieldName);
  const [picker] = screen.UNSAFE_getAllByProps({ mode: 'single' });
  act(() => picker.props.onConfirm({ date: new Date(`${date}T00:00`) }));
}

test('a severity is enough to start a flare, and one tap ends it', async () => {
  const services = await openPatterns();

  await pressControl('Log a flare');
  await pressControl(/I can do the essentials/, 'radio');
  await resumeAt(services, '2027-02-10T11:00');
  await pressControl('It has ended');

  expect(await readStoredItems(services, 'flare')).toMatchObject([
    { severity: 3, startDate: '2027-02-09', endDate: '2027-02-10' },
  ]);
});

test('an earlier trigger is suggested, and text left in the field is saved too', async () => {
  const changes = [
    buildPastFlare(10, { triggers: ['Crowds'] }),
    buildFlare({ id: 'new', start: '2027-02-09T08:00' }),
  ];
  const services = await openPatterns({ changes });

  await pressControl('Add details');
  await pressControl('Add Crowds');
  await enterText('Possible triggers', ' Heat ');
  await pressControl('Save');

  const flares = await readStoredItems(services, 'flare');
  expect(flares.find(({ id }) => id === 'new').triggers).toEqual(['Crowds', 'Heat']);
});

test('a flare can be back-dated', async () => {
  const services = await openPatterns();
  await pressControl('Log a flare');
  await pressControl('Log an earlier flare');

  await pressControl(/I can do the essentials/, 'radio');
  await pickDate(/^Start date/, '2027-02-01');
  await pressControl('Save');

  expect(await readStoredItems(services, 'flare')).toMatchObject([
    { start: new Date('2027-02-01T09:30').toISOString(), startDate: '2027-02-01' },
  ]);
});

test('an end before the start is blocked with a message', async () => {
  const services = await openPatterns({ changes: [buildPastFlare(10)] });
  await pressControl(/Flare log/);
  await pressControl(/Flare on 10 January/);

  await pickDate(/^End date/, '2027-01-09');
  await pressControl('Save');

  expect(screen.getAllByText(/This end is before the start/)[0]).toBeOnTheScreen();
  expect(await readStoredItems(services, 'flare')).toMatchObject([{ endDate: '2027-01-10' }]);
});

test('flare analytics are locked on the free tier', async () => {
  await openPatterns({ changes: [10, 15, 20].map((day) => buildPastFlare(day, { triggers: ['Crowds'] })) });

  await pressControl(/Flare patterns/);

  expect(screen.getByRole('button', { name: 'See Evenkeel Plus' })).toBeOnTheScreen();
  expect(screen.queryByText('Crowds', { includeHiddenElements: true })).toBeNull();
});

test('flare analytics say how many more flares they need', async () => {
  await openPatterns({ user: { subscription: 'active' }, changes: [buildPastFlare(10)] });

  await pressControl(/Flare patterns/);

  expect(screen.getByText('Patterns need 2 more flare entries')).toBeOnTheScreen();
});

test('flare analytics stay readable after the subscription expires', async () => {
  const changes = [
    buildPastFlare(10, { triggers: ['Crowds'] }),
    buildPastFlare(15, { triggers: ['crowds '] }),
    buildPastFlare(20),
  ];
  await openPatterns({ user: { subscription: 'expired' }, changes });

  await pressControl(/Flare patterns/);

  expect(screen.getByText('2 of 3 flares')).toBeOnTheScreen();
  expect(screen.getByText('4 hours')).toBeOnTheScreen();
});
