import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ShoppingItem } from '@/api/types';
import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

import { CATEGORIES } from './categories';

export type ItemFields = Pick<
  ShoppingItem,
  'name' | 'quantity' | 'category' | 'urgent'
>;

export function createItemSchema(
  t: TFunction<['shopping', 'common']>,
  isNameInUse: (name: string) => boolean,
): z.ZodType<ItemFields, ItemFields> {
  function createTextSchema(maxLength: number): z.ZodString {
    return z
      .string()
      .trim()
      .refine(
        (text) => countCodePoints(text) <= maxLength,
        t('common:field.tooLong', { count: maxLength }),
      );
  }

  return z.object({
    name: createTextSchema(LIMITS.itemName)
      .min(1, t('editor.nameRequired'))
      .refine((name) => !isNameInUse(name), t('editor.nameInUse')),
    quantity: createTextSchema(LIMITS.itemQuantity),
    category: z.enum(CATEGORIES),
    urgent: z.boolean(),
  });
}
