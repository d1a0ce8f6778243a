import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { MaxFontScaleContext } from '@/theme/max-font-scale';
import { useTheme } from '@/theme/use-theme';

import { useBottomInset } from './use-bottom-inset';

/** The footer does not scroll, so text at full scale would leave no room for the content. */
const MAX_FOOTER_FONT_SCALE = 1.4;

export function ScreenFooter(
  viewProps: Pick<ViewProps, 'children' | 'onLayout'>,
): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
      <View
        {...viewProps}
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      />
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
    // Fades out the content that scrolls behind the footer.
    boxShadow: `0 -6px 6px ${colors.background}`,
  },
}));
