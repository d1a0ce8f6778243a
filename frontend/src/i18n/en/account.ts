export const account = {
  offline: 'You’re offline.',
  email: {
    label: 'Email address',
    required: 'Enter your email address.',
    send: 'Send me a code',
    needsConnection: 'Sending a code needs a connection.',
  },
  code: {
    title: 'Check your inbox',
    message: 'Enter the code we sent to\n{{email}}',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{count}} s',
    resent: 'A new code is on its way.',
    needsConnection: 'Checking the code needs a connection.',
  },
  welcome: {
    tagline:
      'Chores, bills and the shopping list, shared with everyone you live with.',
    trial: 'Free for 14 days. No card, no automatic charge.',
    expiredTitle: 'You’ve been signed out.',
    expiredMessage: 'Sign in again to pick up where you left off.',
    invitedTitle: 'You’ve been invited to a home.',
    invitedMessage: 'Sign in to join it.',
    needsConnection: 'Signing in needs a connection.',
    signingIn: 'Signing in',
  },
  name: {
    title: 'Name',
    stepTitle: 'What should we call you?',
    stepMessage: 'Your housemates see this name next to chores and bills.',
    label: 'Your name',
    required: 'Enter your name.',
    needsConnection: 'Saving your name needs a connection.',
  },
  profile: {
    title: 'Account',
    needsConnection: 'Changing your profile needs a connection.',
    photo: 'Your photo',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    email: 'Email',
    addEmail: 'Add an email address',
    addEmailHint: 'Sign in without Apple, on any phone',
    membership: 'Membership',
    membershipHint: 'Plans and Student access',
  },
  addEmail: {
    message: 'Then you can also sign in with a code, on any phone.',
    added: 'Email address added',
  },
  reminders: {
    title: 'Reminders on this phone',
    chores: 'My chores',
    choresHint: 'When it’s your turn',
    meetings: 'House meetings',
    meetingsHint: 'Before they start',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'To get reminders, allow notifications for Hallway in Settings.',
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your homes are removed from this phone. They’ll be back when you sign in again.',
    unsentTitle: 'Sign out and lose changes?',
    unsentMessage_one:
      '{{count}} change hasn’t been sent yet. If you sign out now, it’s lost. Reconnect first to keep it.',
    unsentMessage_other:
      '{{count}} changes haven’t been sent yet. If you sign out now, they’re lost. Reconnect first to keep them.',
  },
  deletion: {
    title: 'Delete account',
    intro: 'This can’t be undone.',
    erased: {
      title: 'Your details are erased',
      message: 'Your name, email addresses, photos and announcements.',
    },
    homes: {
      title: 'You leave every home',
      message:
        'If you’re the only admin, the longest-standing member takes over. A home with only you in it is deleted.',
    },
    amounts: {
      title: 'Balances stay correct',
      message: 'Your expenses and payments remain, under “Former member”.',
    },
    subscription: {
      title: 'A subscription isn’t cancelled',
      message:
        'Cancel it in your app store first, or it keeps renewing. A home that you cover loses its coverage.',
    },
    needsConnection: 'Deleting your account needs a connection.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Your account and personal details are erased for good.',
    done: 'Your account has been deleted.',
  },
} as const;
