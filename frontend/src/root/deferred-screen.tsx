import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen-header';
import { createStylesHook } from '@/theme/create-styles-hook';

/** It shows for a few frames, so it has no animation and as few views as possible. */
function LoadingScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenHeader title={title} />
      <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
        <View style={styles.card} />
        <View style={[styles.card, styles.tallCard]} />
      </View>
    </View>
  );
}

/** Answers the tap that opens a screen with a skeleton, and mounts `children` once that has painted. */
export function DeferredScreen({
  title = '',
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const isMounted = useDeferredValue(true, false);

  return isMounted ? children : <LoadingScreen title={title} />;
}

const useStyles = createStylesHook(({ colors, spacing, radius, size }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  card: {
    height: size.row,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  tallCard: { height: 4 * size.row },
}));
