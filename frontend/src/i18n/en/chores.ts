export const chores = {
  add: 'Add a chore',
  separator: '·',
  row: {
    markDone: 'Mark {{title}} done',
    yourTurn: 'Your turn',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    repeats: 'Repeats',
    needsPhoto: 'Needs a photo',
  },
  completed: {
    once: '{{title}} is done',
    again: 'Done. Next due: {{date}}',
    nextIsYou: 'Done. You’re next: {{date}}',
    nextIsOther: 'Done. {{name}} is next: {{date}}',
  },
} as const;
