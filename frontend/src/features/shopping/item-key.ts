import { normalizeSearchText } from '@/i18n/normalize-search-text';

/** Returns a key that is equal for two spellings of one product, such as "Lemons" and "lemon". */
export function getItemKey(name: string): string {
  return normalizeSearchText(name.replaceAll('-', ' '))
    .replace(/(o|x|ch|sh|ss)es\b/g, '$1')
    .replace(/([a-z][a-rt-z])s\b/g, '$1');
}

export function findItemByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const key = getItemKey(name);
  return items.find((item) => getItemKey(item.name) === key);
}
