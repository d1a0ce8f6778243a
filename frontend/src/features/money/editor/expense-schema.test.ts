import { createI18n } from '@/i18n/create-i18n';

import {
  UNCHANGED_RECEIPT,
  type ExpenseFormValues,
} from './expense-form-values';
import { createExpenseSchema } from './expense-schema';
import { createEqualDraft } from './split-draft';

const schema = createExpenseSchema(createI18n().t, {
  format: { currency: 'EUR', decimalSeparator: '.' },
  memberIds: ['a', 'b'],
  scheduleKind: 'expense',
  today: '2027-01-11',
});

function parseForm(
  fields: Partial<ExpenseFormValues>,
): ReturnType<typeof schema.safeParse> {
  return schema.safeParse({
    amount: '12,41',
    title: ' Tea ',
    category: 'other',
    payerId: 'a',
    date: '2027-01-11',
    repeatRule: 'none',
    split: createEqualDraft(['a', 'b']),
    receipt: UNCHANGED_RECEIPT,
    ...fields,
  });
}

describe('createExpenseSchema', () => {
  it('converts typed text to a cost', () => {
    expect(parseForm({}).data?.cost).toMatchObject({
      title: 'Tea',
      amountMinor: 1241,
      shares: [{ shareMinor: 621 }, { shareMinor: 620 }],
    });
  });

  it.each<[Partial<ExpenseFormValues>, string, string]>([
    [{ amount: '0' }, 'amount', 'Enter an amount above zero.'],
    [{ amount: '1.234' }, 'amount', 'That’s too many decimals for EUR.'],
    [{ title: '  ' }, 'title', 'Say what it was for.'],
    [{ title: 'x'.repeat(81) }, 'title', 'Use at most 80 characters.'],
    [{ payerId: 'former' }, 'payerId', 'Choose who pays.'],
    [
      { date: '2024-01-01', repeatRule: 'weekly' },
      'date',
      'That would add more than 120 past expenses. Choose a later date.',
    ],
  ])('rejects %j', (fields, fieldName, message) => {
    expect(parseForm(fields).error?.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });

  it('reports an empty amount together with a split by weights', () => {
    const split = {
      ...createEqualDraft(['a', 'b']),
      method: 'weights',
    } as const;

    expect(parseForm({ amount: '', split }).error?.issues).toMatchObject([
      { message: 'Enter an amount.' },
    ]);
  });
});
