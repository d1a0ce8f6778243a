import type { TFunction } from 'i18next';

const MAX_PART_COUNT = 3;

/** Returns `Jonas`, `Jonas and Theo`, `Jonas, Theo and Priya` or `Jonas, Theo and 2 others`. */
export function formatNameList(names: readonly string[], t: TFunction): string {
  const listedNames = names.slice(0, MAX_PART_COUNT - 1);
  const parts =
    names.length > MAX_PART_COUNT
      ? [
          ...listedNames,
          t('list.others', { count: names.length - listedNames.length }),
        ]
      : names;
  const last = parts.at(-1) ?? '';

  if (parts.length < 2) {
    return last;
  }
  return t('list.pair', {
    first: parts.slice(0, -1).join(t('list.separator')),
    last,
  });
}
