import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildReceivedInvite } from '../../test/contactBuilders';
import { createFakeNotifications } from '../../test/fakeNotifications';
import { pressControl, relaunchApp, renderApp } from '../../test/renderApp';

const INVITE_URL = 'https://evenkeel.example/invites/link-token';
const INVITE_TITLE = 'Alex invited you to be their wellness buddy';
const NEW_USER = { onboardingCompleted: false };
const REQUEST = { id: 'request', message: 'Are you around?', at: '2027-02-09T15:00:00.000Z' };

function createInviteRoutes(fields) {
  const invite = buildReceivedInvite(fields);
  return {
    'GET /received-invites': () => ({ invites: [{ ...invite }] }),
    'POST /received-invites/claim': () => ({ ...invite }),
    'POST /received-invites/invite/response': () => ({ ...Object.assign(invite, { state: 'accepted' }) }),
  };
}

function listBodies(server, expectedRoute) {
  return server.requests.filter(({ route }) => route === expectedRoute).map(({ body }) => body);
}

test('a link that launches the app claims its invite for a signed-in member', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

  const { server } = await renderApp({ routes: createInviteRoutes() });

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
  expect(listBodies(server, 'POST /received-invites/claim')).toEqual([{ token: 'link-token' }]);
});

test('a link opened while signed out outlasts a restart', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

  await relaunchApp(await renderApp({ isSignedOut: true }));

  expect(screen.getByText(/You have an invite/)).toBeOnTheScreen();
});

test('an unknown link that arrives while the app is open gets a calm page', async () => {
  Linking.addEventListener.mockClear();
  await renderApp();

  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: INVITE_URL })));

  expect(await screen.findByText('This link is not active')).toBeOnTheScreen();
});

test('an invited email sees its invite instead of onboarding', async () => {
  await renderApp({ user: NEW_USER, routes: createInviteRoutes() });

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

test('an account that only answers invites can sign out', async () => {
  await renderApp({ user: NEW_USER, routes: createInviteRoutes() });
  await screen.findByText(INVITE_TITLE);
  await pressControl('Sign out');

  fireEvent.press(screen.getAllByRole('button', { name: /^Sign out/ }).at(-1));

  expect(await screen.findByText('Are you 18 or older?')).toBeOnTheScreen();
});

test('accepting asks for permission and registers the device', async () => {
  const { server } = await renderApp({ user: NEW_USER, routes: createInviteRoutes() });

  await pressControl('Accept, Alex');

  expect(listBodies(server, 'PUT /devices/current')).toEqual([{ platform: 'ios', token: 'test-push-token' }]);
});

test('a tapped notification opens its request', async () => {
  const launchResponse = { data: { kind: 'supportRequest', inviteId: 'invite' } };

  await renderApp({
    routes: createInviteRoutes({ state: 'accepted', requests: [REQUEST] }),
    services: { notifications: createFakeNotifications({ launchResponse }) },
  });

  expect(await screen.findByText('“Are you around?”')).toBeOnTheScreen();
});

test('an answer that does not reach the server is not shown as chosen', async () => {
  const routes = createInviteRoutes({ state: 'accepted', requests: [REQUEST] });
  const { server } = await renderApp({ user: NEW_USER, routes });
  server.isOffline = true;

  await pressControl("I'm here", 'radio');

  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: "I'm here" })).not.toBeChecked();
});
