export const sync = {
  unassigned: 'Unassigned',
  readOnly: {
    ended: {
      trial: 'Your trial has ended.',
      housemate: 'Your membership has ended.',
      wholeHome: 'Whole Home coverage has ended.',
      student: 'Your Student access has ended.',
    },
    message: '{{homeName}} is read-only for you.',
    seePlans: 'See plans',
    dialogTitle: 'This home is read-only',
    dialogMessage:
      'You can still see everything and delete what you added. Choose a membership to make other changes.',
    notNow: 'Not now',
    deleteTitle: 'Delete this?',
    deleteMessage: 'You can’t undo this while the home is read-only for you.',
  },
  missingRow: {
    title: 'This is no longer here',
    message: 'Someone may have deleted it.',
    action: 'Go back',
  },
  rejected: {
    title: 'Couldn’t save',
    banner_one: 'Couldn’t save {{count}} change',
    banner_other: 'Couldn’t save {{count}} changes',
    review: 'Review',
  },
} as const;
