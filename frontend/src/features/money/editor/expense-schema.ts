import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { AmountFormat } from '@/domain/amount';
import type { PlainDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';

import { createAmountSchema } from '../amount-schema';
import { CATEGORIES } from '../categories';
import type { Cost } from './cost';
import type { ExpenseFormValues, ReceiptDraft } from './expense-form-values';
import { countPastCopies, REPEAT_RULES, type ScheduleKind } from './schedule';
import { resolveSplit, type SplitDraft } from './split-draft';

export type ExpenseFormResult = { cost: Cost } & Pick<
  ExpenseFormValues,
  'date' | 'repeatRule' | 'receipt'
>;

export type ExpenseFormControl = Control<
  ExpenseFormValues,
  unknown,
  ExpenseFormResult
>;

interface SchemaOptions {
  format: AmountFormat;
  /** Those who may pay. */
  memberIds: readonly string[];
  scheduleKind: ScheduleKind;
  today: PlainDate;
}

export function createExpenseSchema(
  t: TFunction,
  { format, memberIds, scheduleKind, today }: SchemaOptions,
): z.ZodType<ExpenseFormResult, ExpenseFormValues> {
  return z
    .object({
      amount: createAmountSchema(t, format),
      title: createTextSchema(t, LIMITS.title).min(
        1,
        t('editor.titleRequired', { ns: 'money' }),
      ),
      category: z.enum(CATEGORIES),
      payerId: z
        .string()
        .refine(
          (id) => memberIds.includes(id),
          t('editor.payerRequired', { ns: 'money' }),
        ),
      date: z.string(),
      repeatRule: z.enum(REPEAT_RULES),
      split: z.custom<SplitDraft>(),
      receipt: z.custom<ReceiptDraft>(),
    })
    .refine(
      (values) =>
        countPastCopies(scheduleKind, values, today) <= LIMITS.backdatedCopies,
      {
        path: ['date'],
        message: t('editor.tooManyCopies', {
          ns: 'money',
          limit: LIMITS.backdatedCopies,
        }),
      },
    )
    .refine(
      ({ split, amount }) =>
        resolveSplit(split, amount, format).validationError === null,
      { path: ['split'] },
    )
    .transform(({ amount, title, category, payerId, split, ...rest }) => {
      const { splitMode, shares } = resolveSplit(split, amount, format);
      const fields = { title, category, payerId, splitMode, shares };
      return { ...rest, cost: { ...fields, amountMinor: amount } };
    });
}
