export type ChoresParams = {
  ChoreDetail: { choreId: string };
  /** Without `choreId`, creates a chore. `dueDate` has the form YYYY-MM-DD. */
  ChoreEditor: { choreId?: string; dueDate?: string } | undefined;
};
