import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ShoppingItem } from '@/api/types';
import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';

import { CATEGORIES } from './categories';

export type ItemFields = Pick<
  ShoppingItem,
  'name' | 'quantity' | 'category' | 'urgent'
>;

export function createItemSchema(
  t: TFunction,
  isNameInUse: (name: string) => boolean,
): z.ZodType<ItemFields, ItemFields> {
  return z.object({
    name: createTextSchema(t, LIMITS.itemName)
      .min(1, t('editor.nameRequired', { ns: 'shopping' }))
      .refine(
        (name) => !isNameInUse(name),
        t('editor.nameInUse', { ns: 'shopping' }),
      ),
    quantity: createTextSchema(t, LIMITS.itemQuantity),
    category: z.enum(CATEGORIES),
    urgent: z.boolean(),
  });
}
