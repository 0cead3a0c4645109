import { screen } from '@testing-library/react-native';
import { buildTask } from '../test/builders';
import { FakeApiError } from '../test/fakeServer';
import { enterText, pressControl, readStoredItems, renderApp, resumeAt } from '../test/renderApp';
import { TEST_NOW } from '../test/testServices';

const OTHER_USER = {
  type: 'user',
  id: 'other-user',
  updatedAt: TEST_NOW.toISOString(),
  deleted: false,
  data: { onboardingCompleted: true },
};

function renderExpiredSession() {
  return renderApp({
    changes: [buildTask()],
    routes: {
      'POST /sync': () => Promise.reject(new FakeApiError(401, 'unauthorized')),
      'POST /auth/request-code': () => '',
      'POST /auth/verify': () => ({ token: 'other-token', userId: OTHER_USER.id, user: OTHER_USER }),
    },
  });
}

async function signInToOtherAccount() {
  await pressControl(/^Sign in again to sync/);
  await enterText('Email', 'other@example.test');
  await pressControl('Send code');
  await enterText('Code', '123456');
}

describe('after a session expires', () => {
  test("signing in to another account keeps the first account's synced records", async () => {
    const services = await renderExpiredSession();

    await signInToOtherAccount();

    expect(await readStoredItems(services, 'task')).toHaveLength(1);
  });

  test("another account does not see the first account's records", async () => {
    await renderExpiredSession();

    await signInToOtherAccount();

    expect(screen.queryByText('Book the dentist')).toBeNull();
  });

  test('signing out says that the records stay, and keeps them', async () => {
    const services = await renderExpiredSession();
    await pressControl('More', 'tab');
    await pressControl('Settings');
    await pressControl('Sign out');
    expect(screen.getByText(/so your data stays on this phone/)).toBeOnTheScreen();

    await pressControl('Sign out of this phone');

    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeOnTheScreen();
    expect(await readStoredItems(services, 'task')).toHaveLength(1);
  });

  test('an account that was deleted on another phone is erased on foreground', async () => {
    const services = await renderExpiredSession();
    services.server.routes['GET /subscription'] = () =>
      Promise.reject(new FakeApiError(410, 'account_deleted'));

    await resumeAt(services, TEST_NOW);

    expect(await readStoredItems(services, 'task')).toEqual([]);
  });
});
