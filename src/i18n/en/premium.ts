export const premium = {
  name: 'Premium',
  title: 'Just you and your route',
  subtitle: 'More map, and no ads at all.',
  activeTitle: "You're Premium",
  renewsOn: 'Renews on {{date, datetime(day: numeric; month: long)}}.',
  endsOn: 'Yours until {{date, datetime(day: numeric; month: long)}}.',
  benefits: {
    noAds: { title: 'No ads', description: 'The map gets the whole screen.' },
    badge: { title: 'Premium badge', description: 'On your profile and your live trips.' },
    support: { title: 'Back the community', description: 'The map stays free for everyone.' },
  },
  plan: { title: 'Monthly plan', detail: 'Cancel any time', period: 'per month' },
  subscribe: 'Subscribe',
  signInToSubscribe: 'Sign in to subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  checkAgain: 'Check again',
  store: { app_store: 'App Store', google_play: 'Google Play' },
  renewalTerms:
    'Charged to your {{store}} account. Renews every month unless you cancel there at least 24 hours before.',
  termsOfUse: 'Terms of use',
  refused: 'The payment was declined',
  status: {
    refused: "The store didn't complete the charge. Try another payment method.",
    cancelled: "Purchase cancelled. You weren't charged.",
    none: 'We found no active subscription on your store account.',
    pending: 'Your payment is pending. Premium starts by itself when the store confirms it.',
    unverified:
      "Your payment is safe, but we can't activate Premium yet. We'll keep trying; don't pay again.",
    offline: "You're offline. Connect to subscribe.",
    unavailable: "The store isn't available. Check that you're signed in to it.",
    other_account:
      'This subscription belongs to another Ahí Viene account. Sign in with that account to use it.',
    invalid: "We couldn't validate the purchase. If you were charged, ask the store for a refund.",
  },
  pastDue:
    "Your last payment didn't go through. You keep Premium until {{date, datetime(day: numeric; month: long)}}.",
  pastDueEnded: "Your last payment didn't go through. Premium returns as soon as it does.",
  updatePayment: 'Update payment method',
  removeAds: 'Remove ads',
  bannerMessage: 'Back the map',
};
