import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../test/renderApp';

jest.mock('../../pages/Today/TodayPage', () => ({
  TodayPage() {
    throw new Error('render failed');
  },
}));

test('Support stays reachable when a page crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  expect(screen.getByText('This page did not open')).toBeOnTheScreen();

  await pressControl('Support');

  expect(screen.getByText('You can reach out.')).toBeOnTheScreen();
});
