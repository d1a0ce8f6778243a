import { useState } from 'react';
import { RefreshControl } from 'react-native';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { useBottomInset } from './use-bottom-inset';
import { useToast } from './use-toast';

export type ScrollOptions = {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Adds bottom padding, so that the last row scrolls clear of the FAB. */
  hasFab?: boolean;
};

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
> & {
  contentContainerStyle: ViewStyle;
};

/** Returns the padding, keyboard behavior and refresh control that all scrolling bodies share. */
export function useScrollProps({
  onRefresh,
  hasFab = false,
}: ScrollOptions): ScrollProps {
  const { colors, spacing, size } = useTheme();
  const toast = useToast();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.()
      .catch(toast.showError)
      .finally(() => setIsRefreshing(false));
  }

  return {
    // The iOS keyboard has no key that closes it, and it covers the tab bar.
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom:
        bottomInset + spacing.lg + (hasFab ? size.fab + spacing.lg : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.onSurfaceVariant}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
