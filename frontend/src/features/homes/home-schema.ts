import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';

export type HomeValues = { name: string; currency: string; timeZone: string };

export function createHomeSchema(
  t: TFunction,
): z.ZodType<HomeValues, HomeValues> {
  return z.object({
    name: createTextSchema(t, LIMITS.homeName).min(
      1,
      t('fields.nameRequired', { ns: 'homes' }),
    ),
    currency: z.string().min(1, t('fields.currencyRequired', { ns: 'homes' })),
    timeZone: z.string(),
  });
}
