import { createTones, DARK_COLORS, LIGHT_COLORS } from './colors';
import type { ColorName, ColorPair } from './colors';
import { getMemberColors, MEMBER_COLORS } from './member-colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ...(
    [
      'onSurface',
      'onSurfaceVariant',
      'primary',
      'success',
      'warning',
      'error',
    ] as const
  ).flatMap((foreground): [ColorName, ColorName][] => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onSummary', 'summary'],
  ['onSummaryButton', 'onSummary'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast({ foreground, background }: ColorPair): number {
  const luminances = [
    computeLuminance(foreground),
    computeLuminance(background),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_scheme, colors) => {
  it.each(TEXT_PAIRS)(
    'keeps AA contrast for %s on %s',
    (foreground, background) => {
      const contrast = computeContrast({
        foreground: colors[foreground],
        background: colors[background],
      });

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(Object.entries(createTones(colors)))(
    'keeps AA contrast for the %s tone',
    (_tone, pair) => {
      expect(computeContrast(pair)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

describe('member colors', () => {
  it.each(MEMBER_COLORS)(
    'keeps AA contrast for $foreground on $background',
    (pair) => {
      expect(computeContrast(pair)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('repeats the palette after its last entry', () => {
    expect(getMemberColors(MEMBER_COLORS.length + 1)).toBe(MEMBER_COLORS[1]);
  });
});
