/** Returns the indexes at which `left` and `right` differ by identity, or only one has an item. */
export function listChangedIndexes<Item>(
  left: readonly Item[],
  right: readonly Item[],
): number[] {
  const indexes: number[] = [];
  if (left === right) return indexes;
  const itemCount = Math.max(left.length, right.length);
  for (let index = 0; index < itemCount; index++) {
    if (left[index] !== right[index]) indexes.push(index);
  }
  return indexes;
}
