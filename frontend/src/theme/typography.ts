import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './fonts';

const { regular, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: {
    fontFamily: bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.8,
  },
  amount: {
    fontFamily: bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.5,
  },
  headline: {
    fontFamily: bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  subheadline: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  title: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  section: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** A longer text in the `amount` variant fits one line of a small phone only if it is not enlarged. */
export const MAX_SCALED_AMOUNT_LENGTH = 10;

/** Headings grow less than body text, as the system's do, so that a word still fits one line. */
export const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  amount: 1.3,
  headline: 1.5,
  subheadline: 1.65,
  title: 1.8,
};
