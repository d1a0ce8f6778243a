import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AmountFormat } from '@/domain/amount';
import type { Debt } from '@/domain/debts';

import { createAmountSchema } from '../amount-schema';
import type { Parties } from './parties';

interface SettlementFormValues {
  amount: string;
  parties: Parties;
}

export function createSettlementSchema(
  t: TFunction,
  format: AmountFormat,
): z.ZodType<Debt, SettlementFormValues> {
  return z
    .object({
      amount: createAmountSchema(t, format),
      parties: z.object({ fromUserId: z.string(), toUserId: z.string() }),
    })
    .transform(({ amount, parties }) => ({ ...parties, amountMinor: amount }));
}
