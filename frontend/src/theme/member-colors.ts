import type { ColorPair } from './colors';

/** The same in light and dark mode, so that a member is recognizable in both. */
export const MEMBER_COLORS = [
  { background: '#D9E6FF', foreground: '#0B3A94' },
  { background: '#FFE1CC', foreground: '#7A3300' },
  { background: '#E9DCFF', foreground: '#4B2394' },
  { background: '#CFF1E0', foreground: '#075235' },
  { background: '#FFDCE8', foreground: '#8C1745' },
  { background: '#FFF0B8', foreground: '#654A00' },
  { background: '#CDEFF6', foreground: '#064E5E' },
  { background: '#E3F0C4', foreground: '#3C5208' },
  { background: '#F8D9F6', foreground: '#731A6E' },
  { background: '#EBDFD3', foreground: '#573A1E' },
  { background: '#FFD9D4', foreground: '#8A1F17' },
  { background: '#DCE1EC', foreground: '#2E3950' },
] as const satisfies readonly ColorPair[];

/** Returns the colors for the zero-based `joinIndex`. The palette repeats after its last entry. */
export function getMemberColors(joinIndex: number): ColorPair {
  return MEMBER_COLORS[joinIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
