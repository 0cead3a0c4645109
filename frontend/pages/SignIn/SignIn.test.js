import { screen } from '@testing-library/react-native';
import { FakeApiError } from '../../test/fakeServer';
import { TEST_USER_ID, enterText, pressControl, renderApp } from '../../test/renderApp';

function buildVerifyResponse(onboardingCompleted) {
  const user = {
    type: 'user',
    id: TEST_USER_ID,
    updatedAt: new Date(0).toISOString(),
    deleted: false,
    data: { onboardingCompleted },
  };
  return { token: 'token', userId: TEST_USER_ID, onboardingCompleted, user };
}

async function submitEmail(email, routes) {
  const services = await renderApp({
    isSignedOut: true,
    routes: { 'POST /auth/request-code': () => '', ...routes },
  });
  await pressControl('Yes', 'radio');
  await pressControl('Sign in with email');
  await enterText('Email', email);
  await pressControl('Send code');
  return services;
}

async function submitCode(code, verifyCode) {
  const services = await submitEmail('sam@example.test', { 'POST /auth/verify': verifyCode });
  await enterText('Code', code);
  return services;
}

test('the under-18 answer shows youth lines and no sign-in', async () => {
  await renderApp({ isSignedOut: true });

  await pressControl('No', 'radio');

  expect(screen.queryByRole('button', { name: 'Sign in with email' })).toBeNull();
  expect(screen.getAllByText(/Trevor/)).not.toHaveLength(0);
});

test('sign-in needs an answer to the age question', async () => {
  await renderApp({ isSignedOut: true });

  await pressControl('Sign in with email');

  expect(screen.getByText('Choose an answer to continue.')).toBeOnTheScreen();
});

test('an invalid email is explained and kept', async () => {
  await submitEmail('sam@example');

  expect(screen.getByText(/Type an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example');
});

test('a rate limit says when to retry', async () => {
  const requestCode = () => Promise.reject(new FakeApiError(429, 'rate_limited', { 'retry-after': '1190' }));

  await submitEmail('sam@example.test', { 'POST /auth/request-code': requestCode });

  expect(screen.getByText(/try again in 20 minutes/)).toBeOnTheScreen();
});

test('a pasted code is submitted as its digits', async () => {
  const { server } = await submitCode('code: 123 456', () => buildVerifyResponse(false));

  expect(server.requests).toContainEqual({
    route: 'POST /auth/verify',
    body: { email: 'sam@example.test', code: '123456', ageConfirmed: true },
  });
});

test.each([
  ['code_incorrect', /does not match/],
  ['code_expired', /no longer works/],
])('%s is explained', async (errorCode, expectedText) => {
  await submitCode('123456', () => Promise.reject(new FakeApiError(401, errorCode)));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a new code can be requested', async () => {
  const { server } = await submitEmail('sam@example.test');

  await pressControl('Send a new code');

  expect(server.requests.filter(({ route }) => route === 'POST /auth/request-code')).toHaveLength(2);
});

test.each([
  ['a new member starts onboarding', false, 'Make it yours'],
  ['a returning member skips onboarding', true, 'No zone yet'],
])('%s', async (_name, onboardingCompleted, expectedText) => {
  await submitCode('123456', () => buildVerifyResponse(onboardingCompleted));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
