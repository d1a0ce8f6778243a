export const homes = {
  picker: {
    title: 'Your homes',
    emptyTitle: 'No homes yet',
    emptyMessage:
      'Start one for your household, or join with a housemate’s code.',
    homeSummary: '{{currency}} · {{city}}',
    account: 'Account',
    you: 'You',
    needsConnection: 'Creating or joining a home needs a connection.',
  },
  fields: {
    name: 'Home name',
    namePlaceholder: 'Flat 2, Maple Street…',
    nameRequired: 'Give your home a name.',
    currency: 'Currency',
    currencyPlaceholder: 'Choose a currency',
    currencyRequired: 'Choose a currency.',
    currencySearch: 'Search currencies',
    currencyHint: 'The currency is fixed once the first expense is added.',
    timeZone: 'Time zone',
    timeZoneSearch: 'Search cities and countries',
    timeZoneDescription: '{{country}} · {{cities}}',
    timeZoneHint: 'Repeating bills are added at midnight in this time zone.',
  },
  create: {
    title: 'Create home',
    needsConnection: 'Creating a home needs a connection.',
  },
  join: {
    title: 'Join with code',
    message: 'Ask a housemate for the invite code in their Home settings.',
    invitedTitle: 'You’ve been invited',
    invitedMessage:
      'Join the home with this code. Its members will see your name and photo.',
    label: 'Invite code',
    incomplete: 'Enter all 6 characters.',
    action: 'Join home',
    joined: 'Welcome to {{homeName}}',
    needsConnection: 'Joining a home needs a connection.',
  },
  removed: {
    title: 'You’re no longer in {{homeName}}',
    message:
      'It has been removed from this phone. To rejoin, ask a member for the invite code.',
    unsentMessage_one:
      'It has been removed from this phone, with {{count}} change that wasn’t sent. To rejoin, ask a member for the invite code.',
    unsentMessage_other:
      'It has been removed from this phone, with {{count}} changes that weren’t sent. To rejoin, ask a member for the invite code.',
  },
  settings: {
    title: 'Home settings',
    needsConnection:
      'Changing members, the code or the plan needs a connection.',
    details: 'Name, currency and time zone',
    detailsSummary: '{{name}} · {{currency}} · {{city}}',
    import: 'Import from Splitwise',
    importHint: 'Bring your expenses and balances',
  },
  editor: {
    title: 'Home details',
    needsConnection: 'Changing the currency needs a connection.',
  },
  invite: {
    label: 'Invite code for {{homeName}}',
    copy: 'Copy invite code {{code}}',
    copied: 'Code copied',
    shareText:
      'Join {{homeName}} on Hallway: {{url}}\nOr enter the code {{code}} in the app.',
    qrCode: 'QR code',
    qrTitle: 'Scan to join',
    qrLabel: 'QR code of the invite link',
    qrHint: 'A housemate can scan this with their camera to join {{homeName}}.',
    regenerate: 'New code',
    regenerateTitle: 'Make a new code?',
    regenerateMessage:
      'The current code, link and QR code stop working. Everyone already here stays.',
    regenerateConfirm: 'Make new code',
    regenerated: 'The new code is ready',
  },
  members: {
    count_one: '{{count}} member',
    count_other: '{{count}} members',
    me: '{{name}} (you)',
    admin: 'Admin',
    away: 'Away {{dates}}',
    promote: 'Make admin',
    promoteHint: 'Admins manage members and settings',
    promoted: '{{name}} is now an admin',
    demote: 'Remove as admin',
    demoteHint: 'They stay in the home',
    demoted: '{{name}} is no longer an admin',
    stepDown: 'Step down as admin',
    stepDownTitle: 'Step down as admin?',
    stepDownMessage: 'Only another admin can make you an admin again.',
    stepDownConfirm: 'Step down',
    steppedDown: 'You’re no longer an admin',
    remove: 'Remove from home',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose access to {{homeName}} and leave its rotations and repeating bills. The invite code changes.',
    removeOwing:
      '{{name}} still owes {{amount}}. That stays on record and can be settled later.',
    removeOwed:
      '{{name}} is still owed {{amount}}. That stays on record and can be settled later.',
    removePayer: 'Their Whole Home membership stops covering this home.',
    removed: '{{name}} was removed',
  },
  plan: {
    title: 'Plan',
    housemate: 'Housemate',
    wholeHome: 'Whole Home',
    housemateHint: 'Everyone needs their own membership',
    wholeHomeHint: 'One membership covers everyone',
    covered: '{{name}} covers everyone until {{date}}',
    coveredByMe: 'You cover everyone until {{date}}',
    lapsed: 'Coverage ended on {{date}}',
    uncovered: 'Nobody covers this home yet',
    seeMemberships: 'See memberships',
    endTitle: 'End Whole Home coverage?',
    endMessage:
      'Anyone without their own trial or membership becomes read-only in {{homeName}}. The subscription itself isn’t cancelled.',
    endConfirm: 'End coverage',
  },
  leave: {
    title: 'Leave home',
    needsConnection: 'Leaving a home needs a connection.',
    heading: 'Leave {{homeName}}?',
    message:
      'You’ll be taken off its rotations and repeating bills. What you added stays, and you can rejoin with the invite code.',
    soleMessage:
      'You’re the only member, so leaving deletes this home with all its chores, expenses and photos.',
    coverage:
      'Your Whole Home membership stops covering this home, but keeps renewing. Cancel it under Membership, or move it to another home.',
    unsentTitle_one: '{{count}} change hasn’t been sent',
    unsentTitle_other: '{{count}} changes haven’t been sent',
    unsentMessage_one: 'Let it sync, or discard it.',
    unsentMessage_other: 'Let them sync, or discard them.',
    discardTitle: 'Discard unsent changes?',
    discardMessage: 'Nobody else will see them. This can’t be undone.',
    successorTitle: 'Choose a new admin',
    successorRequired: 'You’re the only admin. Choose who takes over.',
    balanceTitle: 'Settle your balance',
    youPay: 'You pay {{name}}',
    paysYou: '{{name}} pays you',
    balanceHint_one:
      'Leaving records this as paid. Hallway doesn’t move money, so make sure it’s paid first.',
    balanceHint_other:
      'Leaving records these as paid. Hallway doesn’t move money, so make sure they’re paid first.',
    leave: {
      action: 'Leave home',
      message: 'You’ll need the invite code to come back.',
      confirm: 'Leave',
      done: 'You left {{homeName}}',
    },
    settle: {
      action: 'Settle and leave',
      message: 'Your balance is recorded as paid, and everyone can see that.',
      confirm: 'Settle and leave',
      done: 'You settled up and left {{homeName}}',
    },
    delete: {
      action: 'Leave and delete home',
      message: 'The home and everything in it is deleted for good.',
      confirm: 'Delete home',
      done: '{{homeName}} was deleted',
    },
  },
} as const;
