import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const isFocused = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            // The label hardly grows with the text size, so iOS enlarges it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isFocused && styles.activePill]}>
              {options?.tabBarIcon?.({
                focused: isFocused,
                color: isFocused ? colors.onPrimary : colors.onSurfaceVariant,
                size: 22,
              })}
            </View>
            <AppText
              variant="small"
              color={isFocused ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, size }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: 'center',
    gap: spacing.xs - 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // Android drops the radius when a background is added later, unless the view clips its content.
  pill: {
    width: 54,
    height: 30,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  activePill: { backgroundColor: colors.primary },
}));
