/**
 * Keeps a covered screen laid out, as a phone does. The web navigator collapses
 * it, and a list whose rows measure zero height then mounts all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
