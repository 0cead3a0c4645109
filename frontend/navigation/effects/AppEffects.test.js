import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, resumeAt } from '../../test/renderApp';
import { DataEffects } from './DataEffects';

jest.mock('./DataEffects', () => ({ DataEffects: jest.fn() }));

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  DataEffects.mockImplementation(() => {
    throw new Error('render failed');
  });
});

test('Support opens after an effect crashes', async () => {
  await renderApp();

  await pressControl('Support');

  expect(screen.getByText('You can reach out.')).toBeOnTheScreen();
});

test('a crashed effect restarts at the next foreground', async () => {
  const services = await renderApp();
  DataEffects.mockReset().mockReturnValue(null);

  await resumeAt(services, services.clock.now());

  expect(DataEffects).toHaveBeenCalled();
});
