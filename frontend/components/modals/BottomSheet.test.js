import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openRoute } from '../../test/openRoute';
import { pressControl, renderApp } from '../../test/renderApp';
import { showToast } from '../toast';

test('a toast outlasts the sheet that it was shown in', async () => {
  await renderApp();
  await pressControl('Pick a zone');
  act(() => showToast({ message: 'Task added' }));

  await pressControl('Close');

  expect(screen.getByText('Task added')).toBeOnTheScreen();
});

test('a sheet does not cover a page that opens above its own', async () => {
  await renderApp();
  await pressControl('Pick a zone');

  await openRoute('Support');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("Android's back button closes a sheet", async () => {
  await renderApp();
  await pressControl('Pick a zone');

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
