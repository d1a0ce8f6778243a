import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

export type NameValues = { displayName: string };

export function createNameSchema(
  t: TFunction<['account', 'common']>,
): z.ZodType<NameValues, NameValues> {
  return z.object({
    displayName: z
      .string()
      .trim()
      .min(1, t('name.required'))
      .refine(
        (name) => countCodePoints(name) <= LIMITS.displayName,
        t('common:field.tooLong', { count: LIMITS.displayName }),
      ),
  });
}
