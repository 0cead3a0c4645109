import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../test/renderApp';
import { showToast } from './toast';

test('opening Support hides a toast', async () => {
  await renderApp();
  act(() => showToast({ message: 'Done: Book the dentist' }));
  expect(screen.getByText('Done: Book the dentist')).toBeOnTheScreen();

  await pressControl('Support');

  expect(screen.queryByText('Done: Book the dentist')).toBeNull();
});
