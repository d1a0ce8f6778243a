export const money = {
  settleUp: 'Settle up',
  summary: {
    settled: 'You’re all settled',
    owed: { label: 'You are owed', names: 'by {{names}}' },
    owing: { label: 'You owe', names: 'to {{names}}' },
  },
} as const;
