import { addMonths } from 'date-fns/addMonths';

import type { Expense, ExpenseCategory } from '@/api/types';
import { getMonthPart, toLocalDate, toPlainDate } from '@/domain/dates';

import { getShareMinor } from '../own-share';

/** `home` counts whole amounts, and `mine` counts the user's shares. */
export type SpendingScope = 'home' | 'mine';

export interface Spending {
  totalMinor: number;
  categoryTotals: Partial<Record<ExpenseCategory, number>>;
}

export type MonthSpending = Record<SpendingScope, Spending> & {
  /** The sum of the expenses that the user paid. */
  paidMinor: number;
};

export function createEmptyMonth(): MonthSpending {
  return {
    home: { totalMinor: 0, categoryTotals: {} },
    mine: { totalMinor: 0, categoryTotals: {} },
    paidMinor: 0,
  };
}

/** Sums `expenses` by month (`YYYY-MM`). A month without expenses has no entry. */
export function sumSpendingByMonth(
  expenses: readonly Expense[],
  myId: string,
): Map<string, MonthSpending> {
  const spendingByMonth = new Map<string, MonthSpending>();
  for (const expense of expenses) {
    const month = getMonthPart(expense.date);
    const spending = spendingByMonth.get(month) ?? createEmptyMonth();
    spendingByMonth.set(month, spending);
    addSpending(spending.home, expense.category, expense.amountMinor);
    addSpending(spending.mine, expense.category, getShareMinor(expense, myId));
    if (expense.payerId === myId) spending.paidMinor += expense.amountMinor;
  }
  return spendingByMonth;
}

/** `month` and the result have the form `YYYY-MM`. */
export function shiftMonth(month: string, monthCount: number): string {
  return getMonthPart(toPlainDate(addMonths(toLocalDate(month), monthCount)));
}

export function calculatePercent(
  partMinor: number,
  totalMinor: number,
): number {
  return totalMinor === 0 ? 0 : Math.round((100 * partMinor) / totalMinor);
}

function addSpending(
  spending: Spending,
  category: ExpenseCategory,
  amountMinor: number,
): void {
  spending.totalMinor += amountMinor;
  spending.categoryTotals[category] =
    (spending.categoryTotals[category] ?? 0) + amountMinor;
}
