import { useTranslation } from 'react-i18next';

import type { ShoppingCategory } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { Option } from '@/components/option';

import { CATEGORIES } from './categories';

export const CATEGORY_ICONS: Record<ShoppingCategory, IconName> = {
  groceries: 'basket-outline',
  cleaning: 'spray-bottle',
  essentials: 'paper-roll-outline',
  other: 'tag-outline',
};

export function useCategoryOptions(): Option<ShoppingCategory>[] {
  const { t } = useTranslation('shopping');

  return CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
