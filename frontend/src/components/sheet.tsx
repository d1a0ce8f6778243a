import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { OverlayLayer } from './overlay-layer';
import { Scrim } from './scrim';

const DISMISS_OFFSET = 80;
const SLIDE_TIMING = { duration: 200 };

export type SheetProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Gives `children` the full height and no scroll view, for content that is a list itself. */
  isFullHeight?: boolean;
}>;

function SheetPanel({
  isVisible,
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { spacing, size } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const openFraction = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset.get() },
      { translateY: `${100 * (1 - openFraction.get())}%` },
    ],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));

  useEffect(
    () => openFraction.set(withTiming(isVisible ? 1 : 0, SLIDE_TIMING)),
    [isVisible, openFraction],
  );

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_OFFSET) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Scrim onPress={onClose} />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { marginTop: insets.top + size.control },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.fill}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('close')}
                color="onSurfaceVariant"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. `children` mount when it opens and unmount once it has slid out. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible } = props;
  const isMotionReduced = useReducedMotion();
  // A caller may clear the content when it closes the sheet, so the exit shows the last content.
  const [lastVisibleProps, setLastVisibleProps] = useState<SheetProps | null>(
    null,
  );

  if (isVisible && props !== lastVisibleProps) {
    setLastVisibleProps(props);
  }

  useEffect(() => {
    if (isVisible || lastVisibleProps === null) return;
    const timer = setTimeout(
      () => setLastVisibleProps(null),
      SLIDE_TIMING.duration,
    );
    return () => clearTimeout(timer);
  }, [isVisible, lastVisibleProps]);

  if (lastVisibleProps === null || (!isVisible && isMotionReduced)) {
    return null;
  }
  return (
    <OverlayLayer label={lastVisibleProps.title} onClose={props.onClose}>
      <SheetPanel {...lastVisibleProps} isVisible={isVisible} />
    </OverlayLayer>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
}));
