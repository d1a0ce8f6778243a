export type ExpensePrefill = {
  title?: string;
  amountMinor?: number;
  category?: 'rent' | 'utilities' | 'groceries' | 'other';
};

export type MoneyParams = {
  ExpenseDetail: { expenseId: string };
  /** Without `expenseId`, creates an expense. */
  ExpenseEditor: { expenseId?: string; prefill?: ExpensePrefill } | undefined;
  SettleUp:
    | { fromUserId?: string; toUserId?: string; amountMinor?: number }
    | undefined;
  Balances: undefined;
  Import: undefined;
};
