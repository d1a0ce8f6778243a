import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AbsenceInput } from '@/api/types';

export type AbsenceValues = Omit<AbsenceInput, 'id'>;

export function createAbsenceSchema(
  t: TFunction<'chores'>,
): z.ZodType<AbsenceValues, AbsenceValues> {
  return z
    .object({ userId: z.string(), startDate: z.string(), endDate: z.string() })
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      message: t('away.endBeforeStart'),
    });
}
