import type { Expense } from '@/api/types';

export function getShareMinor(expense: Expense, userId: string): number {
  return (
    expense.shares.find((share) => share.userId === userId)?.shareMinor ?? 0
  );
}
