export const membership = {
  title: 'Membership',
  needsConnection: 'Buying or changing a membership needs a connection.',
  kinds: {
    trial: 'Free trial',
    housemate: 'Housemate',
    wholeHome: 'Whole Home',
    student: 'Student access',
  },
  access: {
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    trialHint: 'Nothing is charged when it ends.',
    full: 'Full access',
    until: 'Until {{date}}',
    coveredUntil: 'Everyone in {{homeName}}, until {{date}}',
    otherPayer:
      '{{name}} covers this home. You need your own plan only for other homes.',
    ended: 'Ended {{date}}',
    endedHint: 'Everything is still here. Choose a plan to make changes again.',
  },
  subscription: {
    renews: '{{plan}} renews {{date}}',
    ends: '{{plan}} ends {{date}}',
    manage: 'Manage subscription',
  },
  coverage: {
    label: 'Covered home',
    none: 'Choose a home to cover',
    noneHint: 'Your membership covers no home yet',
    moveTitle: 'Move coverage to {{homeName}}?',
    moveMessage:
      'Anyone in {{homeName}} without their own trial or membership becomes read-only.',
    moveConfirm: 'Move coverage',
    moved: 'You now cover {{homeName}}',
  },
  plans: {
    period: 'Billing period',
    monthly: 'Monthly',
    annual: 'Annual',
    perPeriod: { monthly: 'a month', annual: 'a year' },
    annualWithSaving: 'Annual · save {{percent}}%',
    housemateHint: 'Full access for you',
    wholeHomeHint: 'Full access for everyone in one home',
    namedHomeHint: 'Full access for everyone in {{homeName}}',
    homeToCover: 'Home to cover',
    homeRequired: 'Create or join a home before choosing Whole Home.',
    get: 'Get {{plan}}',
    switch: 'Switch to {{plan}}',
    switchPeriod: { monthly: 'Switch to monthly', annual: 'Switch to annual' },
    owned: 'Your current plan',
    renews: {
      monthly: 'Renews monthly until you cancel',
      annual: 'Renews yearly until you cancel',
    },
    ending: 'Won’t renew. You can change that in Manage subscription.',
    terms: 'Terms',
    privacy: 'Privacy',
    failedTitle: 'The store didn’t answer',
    failedMessage: 'Prices couldn’t be loaded.',
    coveredTitle: '{{homeName}} already has a payer',
    coveredMessage:
      'While your housemate’s Whole Home membership is active, yours can only cover another home.',
    coveredConfirm: 'Buy anyway',
    downgradeTitle: 'Stop covering {{homeName}}?',
    downgradeMessage:
      'Housemate is for you alone. Once it starts, anyone without their own trial or membership becomes read-only.',
    downgradeConfirm: 'Switch plan',
  },
  purchase: {
    done: '{{plan}} is active. Thank you!',
    deferred: 'Your plan changes when it next renews.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending: {
      title: 'Waiting for approval',
      message: 'Your membership starts as soon as the store confirms it.',
    },
    refused: {
      title: 'The store declined the payment',
      message: 'You weren’t charged. Check your payment method and try again.',
    },
    unavailable: {
      title: 'Purchases aren’t available here',
      message:
        'The store can’t sell memberships on this device. One bought elsewhere still works.',
    },
    unrecorded: 'Paid, but not active yet',
  },
  restore: {
    action: 'Restore purchases',
    done: 'Your purchases are restored',
    none: 'This store account has no active subscription.',
  },
  student: {
    unverified: { title: 'Student?', hint: 'Verify your university email' },
    active: {
      title: 'Student access',
      hint: 'Until {{date}}. Verify again to renew.',
    },
    expired: {
      title: 'Still a student?',
      hint: 'Verify again. Your access ended {{date}}.',
    },
    title: 'Free for students',
    message:
      'Verify your university email and get full access in every home for 12 months.',
    emailLabel: 'University email',
    verified: 'Student access is active for 12 months',
  },
} as const;
