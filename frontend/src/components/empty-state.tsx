import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import type { Action } from './action';
import { AppText } from './app-text';
import { Button } from './button';
import { Illustration } from './illustrations/illustration';
import type { IllustrationName } from './illustrations/illustration';

/** Below this window height, at the default text size, the full layout pushes the action out of view. */
const MIN_FULL_HEIGHT = 700;
const TEXT_WIDTH = 290;

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  /** Reduces the drawing and the padding, for use below other content. */
  isCompact?: boolean;
}>;

/** `children` follow the action, for example as starter suggestions. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isSmall = isCompact || height / fontScale < MIN_FULL_HEIGHT;

  return (
    <View style={[styles.container, isSmall && styles.compact]}>
      <Illustration name={illustration} size={isSmall ? 112 : 156} />
      <View style={[styles.text, { maxWidth: TEXT_WIDTH * fontScale }]}>
        <AppText
          role="heading"
          aria-level={2}
          variant={isSmall ? 'title' : 'subheadline'}
          align="center"
        >
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.lg,
  },
  compact: { gap: spacing.lg, paddingTop: spacing.lg },
  text: { gap: spacing.sm },
  action: { minWidth: 176 },
  extra: { alignSelf: 'stretch', gap: spacing.md },
}));
