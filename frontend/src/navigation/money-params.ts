import type { ExpenseCategory } from '@/api/types';

export type ExpensePrefill = {
  title?: string;
  amountMinor?: number;
  category?: ExpenseCategory;
};

export type MoneyParams = {
  ExpenseDetail: { expenseId: string };
  /** Without `expenseId`, creates an expense. */
  ExpenseEditor: { expenseId?: string; prefill?: ExpensePrefill } | undefined;
  /** `month` has the form `YYYY-MM` and presets that filter. */
  ExpenseSearch: { month: string } | undefined;
  SeriesList: undefined;
  /** `addedUserIds` are preselected as new participants. */
  SeriesEditor: { seriesId: string; addedUserIds?: string[] };
  /** Without both parties, proposes the user's largest debt. */
  SettleUp:
    | { fromUserId?: string; toUserId?: string; amountMinor?: number }
    | undefined;
  SettlementDetail: { settlementId: string };
  Balances: undefined;
  Insights: undefined;
  Import: undefined;
};
