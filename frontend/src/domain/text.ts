/** Returns the length that the server measures. `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points without splitting a surrogate pair. */
export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
