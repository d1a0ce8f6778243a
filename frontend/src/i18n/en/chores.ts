export const chores = {} as const;
