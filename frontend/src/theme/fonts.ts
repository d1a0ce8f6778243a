import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const FONT_SOURCES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

/** Each weight is its own family, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const satisfies Record<string, keyof typeof FONT_SOURCES>;

export type FontWeight = keyof typeof FONT_FAMILIES;
