import * as Iap from 'expo-iap';
import { billing } from './billing';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.evenkeel' } } }));
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const OFFER = { productId: 'plus', offerToken: 'base-token' };
const PURCHASE = { productId: 'plus', purchaseState: 'purchased', purchaseToken: 'token' };

const listeners = { purchase: new Set(), error: new Set() };

function mockListener(listenerFunction, eventName) {
  listenerFunction.mockImplementation((listener) => {
    listeners[eventName].add(listener);
    return { remove: () => listeners[eventName].delete(listener) };
  });
}

function respondToPurchase(eventName, payload) {
  Iap.requestPurchase.mockImplementation(async () => {
    listeners[eventName].forEach((listener) => listener(payload));
    return [];
  });
}

function buildGoogleOffer(offerTokenAndroid, pricingPhaseList) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockListener(Iap.purchaseUpdatedListener, 'purchase');
  mockListener(Iap.purchaseErrorListener, 'error');
});

test('an App Store offer has the product’s price and period', async () => {
  Iap.fetchProducts.mockResolvedValue([
    {
      platform: 'ios',
      displayPrice: '4,99 €',
      subscriptionPeriodUnitIOS: 'month',
      subscriptionPeriodNumberIOS: '1',
    },
  ]);

  expect(await billing.getOffer('plus')).toEqual({
    productId: 'plus',
    price: '4,99 €',
    periodUnit: 'month',
    periodCount: 1,
  });
});

test('a Google Play offer is the base plan, not a trial', async () => {
  const paidPhase = { formattedPrice: '£12.00', billingPeriod: 'P3M' };
  const subscriptionOffers = [
    buildGoogleOffer('trial-token', [{ formattedPrice: 'Free', billingPeriod: 'P1W' }, paidPhase]),
    buildGoogleOffer('base-token', [paidPhase]),
  ];
  Iap.fetchProducts.mockResolvedValue([{ platform: 'android', subscriptionOffers }]);

  expect(await billing.getOffer('plus')).toEqual({
    ...OFFER,
    price: '£12.00',
    periodUnit: 'month',
    periodCount: 3,
  });
});

test('an unknown product rejects', async () => {
  Iap.fetchProducts.mockResolvedValue([]);

  await expect(billing.getOffer('plus')).rejects.toThrow('productId=plus');
});

test('a purchase names the account to both stores', async () => {
  respondToPurchase('purchase', PURCHASE);

  await billing.purchase(OFFER, 'account');

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: 'plus', appAccountToken: 'account' },
      google: {
        skus: ['plus'],
        obfuscatedAccountId: 'account',
        subscriptionOffers: [{ sku: 'plus', offerToken: 'base-token' }],
      },
    },
  });
});

test.each(['purchased', 'pending'])('a purchase in the state %s has that status', async (purchaseState) => {
  respondToPurchase('purchase', { ...PURCHASE, purchaseState });

  expect(await billing.purchase(OFFER, 'account')).toMatchObject({ status: purchaseState });
});

test('a purchase that arrives only as the return value completes', async () => {
  Iap.requestPurchase.mockResolvedValue(PURCHASE);

  expect(await billing.purchase(OFFER, 'account')).toMatchObject({ status: 'purchased', purchase: PURCHASE });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'storeUnavailable'],
  ['developer-error', 'failed'],
])('the error event %s has the status %s', async (code, expectedStatus) => {
  respondToPurchase('error', { code });

  expect(await billing.purchase(OFFER, 'account')).toEqual({ status: expectedStatus });
});

test('a rejected request removes its listeners', async () => {
  Iap.requestPurchase.mockRejectedValue({ code: 'not-prepared' });

  await billing.purchase(OFFER, 'account');

  expect([...listeners.purchase, ...listeners.error]).toEqual([]);
});

test('buying an owned subscription returns that purchase', async () => {
  respondToPurchase('error', { code: 'already-owned' });
  Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  expect(await billing.purchase(OFFER, 'account')).toMatchObject({ status: 'purchased', purchase: PURCHASE });
});

test('an unacknowledged Google Play purchase needs finishing', async () => {
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: false }]);

  expect(await billing.getStatus('plus')).toMatchObject({ needsFinishing: true });
});

test('restoring ignores other products', async () => {
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);

  expect(await billing.restore('plus')).toEqual({ status: 'none' });
});

test('finishing a purchase does not consume it', async () => {
  await billing.finishPurchase(PURCHASE);

  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('management opens the store’s page for the product', async () => {
  await billing.openManagement('plus');

  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'plus',
    packageNameAndroid: 'app.evenkeel',
  });
});
