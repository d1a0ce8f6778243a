import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';

export type NameValues = { displayName: string };

export function createNameSchema(
  t: TFunction,
): z.ZodType<NameValues, NameValues> {
  return z.object({
    displayName: createTextSchema(t, LIMITS.displayName).min(
      1,
      t('name.required', { ns: 'account' }),
    ),
  });
}
