export default {
  title: 'Moonwren Premium',
  tagline: 'You subscribe. Caregivers join free.',
  benefits: {
    sharing: 'Share care with your family',
    ai: 'Ask AI and spot patterns',
    forecast: 'Mood and energy forecasts',
    export: 'Export logs for your doctor',
  },
  freeTier: 'Logging and the calendar are always free.',
  plans: 'Plan',
  plan: { month: 'Monthly', year: 'Yearly' },
  price: { month: '{{price}} a month', year: '{{price}} a year' },
  startTrial: 'Start {{count}}-day free trial',
  subscribe: 'Subscribe',
  trialTerms: 'Free for {{count}} days, then {{price}}.\nRenews until you cancel.',
  terms: '{{price}}. Renews until you cancel.',
  restore: 'Restore purchases',
  granted: 'Premium is on',
  offline: 'Needs connection. Go online to subscribe or restore.',
  plansFailed: 'The plans didn’t load.',
  unsent: {
    title: 'Your purchase is safe.',
    message: 'Premium turns on as soon as we can confirm it. You won’t be charged again.',
  },
  failure: {
    unavailable: 'The app store isn’t available, so Premium can’t be bought on this phone.',
    failed: 'The app store couldn’t finish that. Try again.',
    not_found: 'No active subscription was found for this app store account.',
    invalid_receipt: 'We couldn’t confirm that purchase. Try Restore purchases later.',
    receipt_in_use:
      'That subscription belongs to another Moonwren account. Sign in with its email.',
  },
};
