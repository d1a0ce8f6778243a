import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { MaxFontScaleContext } from '@/theme/max-font-scale';
import { MAX_FONT_SCALE } from '@/theme/typography';

type OverlayLayerProps = PropsWithChildren<{
  label: string;
  onClose: () => void;
}>;

/**
 * Shows `children` modally above all screens while it is mounted.
 *
 * On iOS, `Modal` presents a view controller, which fails while a modal screen, a picker or another
 * `Modal` is presented or being dismissed. A window overlay has no such constraint.
 */
export function OverlayLayer({
  label,
  onClose,
  children,
}: OverlayLayerProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={styles.fill}>
      {/* An overlay that opens from a footer does not inherit the footer's limit. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          entering={FadeIn.duration(150)}
          onAccessibilityEscape={onClose}
          // As in `Modal`, a touch must not bubble to a pressable React ancestor.
          onStartShouldSetResponder={() => true}
          style={styles.fill}
        >
          {content}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
