import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmount, type AmountFormat } from '@/domain/amount';

/** Converts the text of an amount field to a positive number of minor units. */
export function createAmountSchema(
  t: TFunction,
  format: AmountFormat,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const amount = parseAmount(text, format);
    if (amount.ok && amount.amountMinor > 0) return amount.amountMinor;

    const error = amount.ok ? 'negative' : amount.error;
    context.addIssue(
      t(`amount.${error}`, { ns: 'money', currency: format.currency }),
    );
    return z.NEVER;
  });
}

/** For live previews, in which incomplete input counts as zero. */
export function parseAmountOrZero(text: string, format: AmountFormat): number {
  const amount = parseAmount(text, format);
  return amount.ok ? amount.amountMinor : 0;
}
