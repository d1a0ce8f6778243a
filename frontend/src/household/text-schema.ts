import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@/domain/text';

/** Returns a schema for trimmed text of at most `limit` code points. */
export function createTextSchema(t: TFunction, limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= limit,
      t('field.tooLong', { count: limit }),
    );
}
