import { act } from '@testing-library/react-native';
import { renderApp, resumeAt } from '../test/renderApp';

test('a dropped socket reconnects when the app returns to the foreground', async () => {
  const services = await renderApp();
  act(() => services.socket.disconnect());

  await resumeAt(services, services.clock.now());

  expect(services.socket.connected).toBe(true);
});
