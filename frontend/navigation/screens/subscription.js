export const SUBSCRIPTION_SCREENS = {
  Paywall: () => require('../../pages/Paywall/PaywallPage').PaywallPage,
  Subscription: () => require('../../pages/Subscription/SubscriptionPage').SubscriptionPage,
};
