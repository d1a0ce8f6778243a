import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.4;

/** Reports whether the system font scale requires side-by-side content to stack vertically. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
