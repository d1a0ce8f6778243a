import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { useBottomInset } from './use-bottom-inset';

export function ScreenFooter(
  viewProps: Pick<ViewProps, 'children' | 'onLayout'>,
): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View
      {...viewProps}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    />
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
