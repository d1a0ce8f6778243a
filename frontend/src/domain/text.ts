/** Returns the length that the server measures. `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points without splitting a surrogate pair. */
export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Orders by code unit, which is chronological for plain dates and wall-clock times. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
