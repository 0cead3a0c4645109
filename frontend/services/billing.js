import Constants from 'expo-constants';
import {
  ErrorCode,
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const STATUS_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.BillingUnavailable]: 'storeUnavailable',
  [ErrorCode.NetworkError]: 'storeUnavailable',
  [ErrorCode.ServiceDisconnected]: 'storeUnavailable',
  [ErrorCode.ServiceError]: 'storeUnavailable',
  [ErrorCode.ServiceTimeout]: 'storeUnavailable',
};

function readAppleOffer(product) {
  return {
    price: product.displayPrice,
    periodUnit: product.subscriptionPeriodUnitIOS,
    periodCount: Number(product.subscriptionPeriodNumberIOS),
  };
}

/** Reads the base plan, which is the offer with one pricing phase. Its billingPeriod is ISO 8601, such as P1M. */
function readGoogleOffer(product) {
  const getPhases = (offer) => offer.pricingPhasesAndroid.pricingPhaseList;
  const basePlan = product.subscriptionOffers.find((offer) => getPhases(offer).length === 1);
  const [{ formattedPrice, billingPeriod }] = getPhases(basePlan);
  return {
    price: formattedPrice,
    periodUnit: PERIOD_UNITS[billingPeriod.at(-1)],
    periodCount: Number(billingPeriod.slice(1, -1)),
    offerToken: basePlan.offerTokenAndroid,
  };
}

function toResult(purchase) {
  if (!purchase) return { status: 'none' };
  const status = purchase.purchaseState === 'pending' ? 'pending' : 'purchased';
  return { status, purchase, needsFinishing: purchase.isAcknowledgedAndroid === false };
}

/** Resolves with the store's purchase of the offer, or rejects with its error. */
function waitForPurchase({ productId, offerToken }, accountId) {
  const request = {
    apple: { sku: productId, appAccountToken: accountId },
    google: {
      skus: [productId],
      obfuscatedAccountId: accountId,
      subscriptionOffers: [{ sku: productId, offerToken }],
    },
  };
  let subscriptions;
  return new Promise((resolve, reject) => {
    const handlePurchase = (purchase) => purchase?.productId === productId && resolve(purchase);
    subscriptions = [purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject)];
    // On iOS a transaction that the listener has already seen arrives only as the return value.
    requestPurchase({ type: 'subs', request }).then(
      (result) => [result].flat().forEach(handlePurchase),
      reject,
    );
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/**
 * The phone's app store. A result is `{ status, purchase, needsFinishing }`, and proves nothing until the
 * server has verified `purchase.purchaseToken`. Each function rejects when the store cannot be reached.
 */
export const billing = {
  store: Platform.OS === 'ios' ? 'apple' : 'google',

  /** Resolves with `{ productId, price, periodUnit, periodCount }`. `price` is formatted by the store. */
  async getOffer(productId) {
    await initConnection();
    const [product] = await fetchProducts({ skus: [productId], type: 'subs' });
    if (!product) throw new Error(`the store has no subscription with productId=${productId}`);
    return {
      productId,
      ...(product.platform === 'ios' ? readAppleOffer(product) : readGoogleOffer(product)),
    };
  },

  /** Resolves with a result whose status is 'purchased', 'pending' or 'none'. It shows no store dialog. */
  async getStatus(productId) {
    await initConnection();
    const purchases = await getAvailablePurchases();
    return toResult(purchases.find((purchase) => purchase.productId === productId));
  },

  /** Resolves with a result whose status is 'purchased', 'pending', 'cancelled', 'storeUnavailable' or 'failed'. */
  async purchase(offer, accountId) {
    await initConnection();
    try {
      return toResult(await waitForPurchase(offer, accountId));
    } catch (error) {
      if (error.code === ErrorCode.AlreadyOwned) return billing.getStatus(offer.productId);
      return { status: STATUS_BY_ERROR_CODE[error.code] ?? 'failed' };
    }
  },

  /** Like getStatus, after a refresh for which the store may ask the member to sign in. */
  async restore(productId) {
    await initConnection();
    await restorePurchases();
    return billing.getStatus(productId);
  },

  finishPurchase: (purchase) => finishTransaction({ purchase, isConsumable: false }),

  /** Calls listener with a result for each renewal, late approval or unfinished transaction. Returns the unsubscribe function. */
  onPurchase(listener) {
    const subscription = purchaseUpdatedListener((purchase) => listener(toResult(purchase)));
    return () => subscription.remove();
  },

  async openManagement(productId) {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig.android.package,
    });
  },
};
