import { act, screen } from '@testing-library/react-native';
import { buildCheckIn } from '../../test/builders';
import { createFakeBilling } from '../../test/fakeBilling';
import { FakeApiError, TEST_FEATURES } from '../../test/fakeServer';
import {
  TEST_USER_ID,
  flushPromises,
  pressControl,
  readStoredItems,
  relaunchApp,
  renderApp,
  resumeAt,
} from '../../test/renderApp';
import { TEST_NOW } from '../../test/testServices';

const VERIFY_ROUTE = 'POST /subscription/verify';
const SUBSCRIBE_LABEL = 'Subscribe · $4.99 a month';
const PURCHASE = { productId: 'evenkeel_plus_monthly', purchaseToken: 'fake:owned' };

/** Makes the fake server accept purchases, and send the active user record with the next sync. */
function acceptPurchases({ server }) {
  server.routes[VERIFY_ROUTE] = () => {
    const data = { onboardingCompleted: true, subscription: 'active' };
    server.outgoingRecords.push({
      type: 'user',
      id: TEST_USER_ID,
      updatedAt: TEST_NOW.toISOString(),
      deleted: false,
      data,
    });
    return { status: 'active' };
  };
}

async function openSubscription(options) {
  const services = await renderApp(options);
  acceptPurchases(services);
  await pressControl('More', 'tab');
  await pressControl(/^Evenkeel Plus/);
  return services;
}

async function openPaywall(options) {
  const services = await renderApp(options);
  acceptPurchases(services);
  await pressControl('More', 'tab');
  await pressControl(/^Quest theme/);
  return services;
}

async function readSubscription(services) {
  const [user] = await readStoredItems(services, 'user');
  return user.subscription;
}

describe('the paywall', () => {
  test('an expired session leads to sign-in instead of the store', async () => {
    const services = await openPaywall();
    services.server.routes['POST /sync'] = () => Promise.reject(new FakeApiError(401, 'unauthorized'));
    await resumeAt(services, TEST_NOW);

    await pressControl(SUBSCRIBE_LABEL);
    await pressControl('Sign in again');

    expect(services.billing.ownedPurchase).toBeNull();
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('a verified purchase is finished and closes the paywall', async () => {
    const { billing } = await openPaywall();

    await pressControl(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('switch', { name: 'Quest theme' })).toBeOnTheScreen();
    expect(billing.finishedTokens).toEqual([billing.ownedPurchase.purchaseToken]);
  });

  test.each([
    ['cancelled', /Nothing was charged/],
    ['pending', /waiting for the payment/],
    ['failed', /could not complete the purchase/],
  ])('a %s purchase is explained', async (status, expectedText) => {
    const { billing } = await openPaywall();
    billing.purchaseStatus = status;

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a purchase that the server refuses is not finished', async () => {
    const { billing, server } = await openPaywall();
    server.routes[VERIFY_ROUTE] = () => Promise.reject(new FakeApiError(409, 'purchase_in_use'));

    await pressControl(SUBSCRIBE_LABEL);

    expect(screen.getByText(/belongs to another Evenkeel account/)).toBeOnTheScreen();
    expect(billing.finishedTokens).toEqual([]);
  });

  test('a purchase made while the server is unreachable is confirmed on the next foreground', async () => {
    const services = await openPaywall();
    services.server.isOffline = true;
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText(/You do not need to buy it again/);

    services.server.isOffline = false;
    await resumeAt(services, TEST_NOW);

    expect(await readSubscription(services)).toBe('active');
  });

  test('the price loads on retry after the store was unreachable', async () => {
    const billing = Object.assign(createFakeBilling(), { isUnreachable: true });
    await openPaywall({ services: { billing } });

    billing.isUnreachable = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  test('it offers only what the server can deliver', async () => {
    await openPaywall({
      routes: { 'GET /features': () => ({ ...TEST_FEATURES, companion: false, stores: [] }) },
    });

    expect(screen.getByText(/is not sold for this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Your words, reflected back')).toBeNull();
  });
});

describe('outside the paywall', () => {
  test('a purchase that completed while the app was closed is confirmed at launch', async () => {
    const services = await renderApp();
    acceptPurchases(services);
    services.billing.ownedPurchase = PURCHASE;

    await relaunchApp(services);

    expect(await readSubscription(services)).toBe('active');
  });

  test('a late approval is confirmed when the store delivers it', async () => {
    const services = await renderApp();
    acceptPurchases(services);

    await act(() => services.billing.deliverPurchase(PURCHASE));
    await flushPromises();

    expect(await readSubscription(services)).toBe('active');
  });

  test('restoring turns an ended subscription on', async () => {
    const { billing } = await openSubscription({ user: { subscription: 'expired' } });
    billing.ownedPurchase = PURCHASE;

    await pressControl(/^Restore purchase/);

    expect(await screen.findByText('Plus is on')).toBeOnTheScreen();
  });

  test('a subscriber can open the store to manage the subscription', async () => {
    const { billing } = await openSubscription({ user: { subscription: 'active' } });

    await pressControl(/^Manage or cancel/);

    expect(billing.managedProductIds).toEqual([PURCHASE.productId]);
  });
});

test.each([
  ['active', 'Action points 8 / 8'],
  ['expired', 'Spoons left 8 / 8'],
])(
  'with the quest theme chosen and subscription=%s, Today shows "%s"',
  async (subscription, expectedLabel) => {
    await renderApp({ user: { subscription, theme: 'quest' }, changes: [buildCheckIn({ at: TEST_NOW })] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);
