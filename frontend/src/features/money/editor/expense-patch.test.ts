import { ANA, buildExpense } from '../../../../test/state/builders';

import { UNCHANGED_RECEIPT } from './expense-form-values';
import { createExpensePatch } from './expense-patch';
import type { ExpenseFormResult } from './expense-schema';

const original = buildExpense();
const { title, amountMinor, payerId, category, splitMode, shares } = original;
const unchanged: ExpenseFormResult = {
  cost: { title, amountMinor, payerId, category, splitMode, shares },
  date: original.date,
  repeatRule: 'none',
  receipt: UNCHANGED_RECEIPT,
};

describe('createExpensePatch', () => {
  it('is empty when nothing changed', () => {
    expect(createExpensePatch(original, unchanged)).toEqual({});
  });

  it('sends the amount and the split mode with changed shares', () => {
    const newShares = [{ userId: ANA, shareMinor: amountMinor }];
    const result = {
      ...unchanged,
      cost: { ...unchanged.cost, shares: newShares },
    };

    expect(createExpensePatch(original, result)).toEqual({
      amountMinor,
      splitMode,
      shares: newShares,
    });
  });

  it('clears the ref of a removed receipt', () => {
    const receipt = { pickedUri: null, isStoredRemoved: true };

    expect(createExpensePatch(original, { ...unchanged, receipt })).toEqual({
      receiptRef: null,
    });
  });
});
