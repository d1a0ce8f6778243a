import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

export type HomeValues = { name: string; currency: string; timeZone: string };

export function createHomeSchema(
  t: TFunction<['homes', 'common']>,
): z.ZodType<HomeValues, HomeValues> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t('fields.nameRequired'))
      .refine(
        (name) => countCodePoints(name) <= LIMITS.homeName,
        t('common:field.tooLong', { count: LIMITS.homeName }),
      ),
    currency: z.string().min(1, t('fields.currencyRequired')),
    timeZone: z.string(),
  });
}
