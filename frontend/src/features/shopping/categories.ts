import type { ShoppingCategory } from '@/api/types';

import { getItemKey } from './item-key';

/** In the order of the list's sections. */
export const CATEGORIES = [
  'groceries',
  'cleaning',
  'essentials',
  'other',
] as const satisfies readonly ShoppingCategory[];

/**
 * Comma-separated phrases, in the form that `getItemKey` returns. The first category in
 * `CATEGORIES` with a match wins, so `groceries` lists only foods that another one would match.
 */
const KEYWORDS: Record<ShoppingCategory, string> = {
  groceries: 'sponge cake,sponge finger,cooking spray,garlic bulb,candy floss',
  cleaning:
    'bin bag,bin liner,trash bag,garbage bag,bleach,broom,cleaner,cleaning,cloth,descaler,detergent,dish soap,dishwasher,disinfectant,duster,freshener,laundry,mop,rinse aid,rubber glove,scourer,softener,sponge,spray,stain remover,vacuum,washing,wipe',
  essentials:
    'aspirin,baking paper,battery,batterie,bulb,cling film,conditioner,cotton,deodorant,diaper,floss,foil,ibuprofen,kitchen roll,lightbulb,loo roll,mouthwash,napkin,nappie,pad,paper towel,paracetamol,plaster,razor,shampoo,shaving,shower gel,soap,sunscreen,tampon,tissue,toilet paper,toilet roll,toothbrush,toothpaste',
  other:
    'cable,candle,charger,envelope,flower,gift,glue,hanger,notebook,pen,screw,stamp,tape,towel',
};

/** Returns the likely category of a product that the home has not had on its list. */
export function guessCategory(name: string): ShoppingCategory {
  const paddedKey = ` ${getItemKey(name)} `;
  const matchedCategory = CATEGORIES.find((category) =>
    KEYWORDS[category]
      .split(',')
      .some((keyword) => paddedKey.includes(` ${keyword} `)),
  );
  return matchedCategory ?? 'groceries';
}
