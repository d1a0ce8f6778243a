import type { ChoreInput } from '@/api/types';

export type ChorePrefill = Partial<
  Pick<ChoreInput, 'title' | 'difficulty' | 'repeatRule' | 'assigneeId'>
>;

export type ChoresParams = {
  ChoreDetail: { choreId: string };
  /** Without `choreId`, creates a chore. `dueDate` has the form YYYY-MM-DD. */
  ChoreEditor:
    { choreId?: string; dueDate?: string; prefill?: ChorePrefill } | undefined;
  Workload: undefined;
  Absences: undefined;
  AbsenceEditor: undefined;
};
