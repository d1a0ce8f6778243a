import type { ExpenseCategory } from '@/api/types';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/colors';

export const CATEGORIES = [
  'rent',
  'utilities',
  'groceries',
  'other',
] as const satisfies ExpenseCategory[];

/** The props of each category's `IconTile`. */
export const CATEGORY_TILES: Record<
  ExpenseCategory,
  { icon: IconName; tone: Tone }
> = {
  rent: { icon: 'home-outline', tone: 'primary' },
  utilities: { icon: 'flash-outline', tone: 'warning' },
  groceries: { icon: 'basket-outline', tone: 'success' },
  other: { icon: 'receipt-text-outline', tone: 'neutral' },
};
