import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import type { RowAccessibilityActions } from './list-row';

const DELETE_THRESHOLD = 96;

type SwipeRowProps = {
  onDelete: () => void;
  /** False turns off both the gesture and the accessibility action. */
  isEnabled?: boolean;
  /** Receives the equivalent of the swipe for screen readers, to spread on the row. */
  children: (accessibilityActions: RowAccessibilityActions) => ReactElement;
};

export function SwipeRow({
  onDelete,
  isEnabled = true,
  children,
}: SwipeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [swipeCount, setSwipeCount] = useState(0);

  function handleOpen(): void {
    // The list recycles this view for another item, so a new key closes it. The library's
    // reset() leaves its tap gesture enabled, which cancels every later press on the row.
    setSwipeCount((count) => count + 1);
    onDelete();
  }

  const accessibilityActions: RowAccessibilityActions = {
    accessibilityActions: [{ name: 'delete', label: t('delete') }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };

  return (
    <ReanimatedSwipeable
      key={swipeCount}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color={colors.onError} />
        </View>
      )}
    >
      {children(isEnabled ? accessibilityActions : {})}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.error,
  },
}));
