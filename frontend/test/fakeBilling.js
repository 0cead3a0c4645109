/**
 * A store that approves every purchase, with tokens that backend/dev accepts. The development entry uses it too,
 * so it does not depend on Jest. A test changes its behaviour through the fields below.
 */
export function createFakeBilling() {
  const listeners = new Set();

  function assertReachable() {
    if (billing.isUnreachable) throw new Error('the fake store is unreachable');
  }

  const billing = {
    store: 'apple',
    isUnreachable: false,
    /** The status with which `purchase` resolves. */
    purchaseStatus: 'purchased',
    /** The purchase that the store account holds, or null. */
    ownedPurchase: null,
    finishedTokens: [],
    managedProductIds: [],

    async getOffer(productId) {
      assertReachable();
      return { productId, price: '$4.99', periodUnit: 'month', periodCount: 1 };
    },

    async getStatus() {
      assertReachable();
      const purchase = billing.ownedPurchase;
      if (!purchase) return { status: 'none' };
      const needsFinishing = !billing.finishedTokens.includes(purchase.purchaseToken);
      return { status: 'purchased', purchase, needsFinishing };
    },

    async purchase({ productId }, accountId) {
      assertReachable();
      if (billing.purchaseStatus !== 'purchased') return { status: billing.purchaseStatus };
      billing.ownedPurchase = { productId, purchaseToken: `fake:${accountId}:${Date.now()}` };
      return billing.getStatus();
    },

    restore: () => billing.getStatus(),

    async finishPurchase({ purchaseToken }) {
      billing.finishedTokens.push(purchaseToken);
    },

    onPurchase(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openManagement(productId) {
      assertReachable();
      billing.managedProductIds.push(productId);
    },

    /** Completes a purchase outside the paywall, as a late approval or a renewal does. */
    async deliverPurchase(purchase) {
      billing.ownedPurchase = purchase;
      const result = await billing.getStatus();
      listeners.forEach((listener) => listener(result));
    },
  };
  return billing;
}
