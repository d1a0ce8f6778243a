/**
 * Keeps a hidden screen laid out but not drawn, as a phone does. The web navigators collapse a
 * covered screen, whose list then mounts all of its rows, and keep drawing an unselected tab.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  // A change of pointer-events, which is inherited, would restyle the whole tab.
  style.textContent = `
    [aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      visibility: hidden;
    }
    [style*="z-index: -1"] > [aria-hidden="true"] {
      content-visibility: hidden;
      pointer-events: auto !important;
    }`;
  document.head.append(style);
}
