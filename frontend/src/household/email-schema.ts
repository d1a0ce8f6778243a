import type { TFunction } from 'i18next';
import { z } from 'zod';

export type EmailValues = { email: string };

export function createEmailSchema(
  t: TFunction<['account', 'errors']>,
): z.ZodType<EmailValues, EmailValues> {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, t('email.required'))
      // The server validates strictly. This pattern only catches typing errors early.
      .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('errors:invalid_email')),
  });
}
