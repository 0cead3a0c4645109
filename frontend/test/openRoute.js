import { act, screen } from '@testing-library/react-native';
import { flushPromises } from './renderApp';

/** Opens a route of the rendered app directly, as a link or a notification does. */
export async function openRoute(name, params) {
  const [page] = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation?.navigate);
  act(() => page.props.navigation.navigate(name, params));
  await flushPromises();
}
