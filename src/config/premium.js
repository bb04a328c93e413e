/** The subscription's product id in both stores. The server's PREMIUM_PRODUCT_ID must match. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

export const STORES = {
  appStore: {
    name: 'the App Store',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  googlePlay: { name: 'Google Play', termsUrl: 'https://play.google.com/about/play-terms/' },
};

/** What a rider is told about each outcome of Billing. "confirmed" and "cancelled" need no words. */
export const BILLING_MESSAGES = {
  declined: {
    tone: 'danger',
    title: 'The purchase didn’t go through.',
    message: 'Check your payment method and purchase settings, then try again.',
  },
  pending: {
    tone: 'info',
    title: 'Waiting for approval.',
    message: 'Premium turns on when the store completes your payment.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'We couldn’t confirm your purchase yet.',
    message: 'It’s saved with the store, and you won’t pay twice.',
  },
  rejected: {
    tone: 'danger',
    title: 'The store couldn’t verify this purchase.',
    message: 'Try again in a few minutes. If you were charged, you can ask the store for a refund.',
  },
  lapsed: {
    tone: 'warning',
    title: 'That subscription has ended.',
    message: 'Subscribe again to turn Premium back on.',
  },
  noSubscription: {
    tone: 'info',
    title: 'No subscription found.',
    message: 'If you subscribed with another account or phone, use your recovery code.',
  },
  invalidCode: {
    tone: 'danger',
    title: 'That code doesn’t match a subscription.',
    message: 'Check it and try again.',
  },
  tooManyAttempts: {
    tone: 'warning',
    title: 'Too many tries.',
    message: 'Wait 15 minutes, then try again.',
  },
  storeUnavailable: {
    tone: 'warning',
    title: 'Can’t reach the store.',
    message: 'Check your connection and try again.',
  },
  unreachable: {
    tone: 'warning',
    title: 'Can’t reach Catch 312.',
    message: 'Nothing has changed. Check your connection and try again.',
  },
};
