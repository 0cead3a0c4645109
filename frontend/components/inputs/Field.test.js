import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, renderApp } from '../../test/renderApp';

test('a field error is announced', async () => {
  await renderApp({ isSignedOut: true });

  await pressControl('Sign in with email');

  const message = screen.getByRole('alert').props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
});
