import { Image } from 'expo-image';
import type { ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { OverlayLayer } from './overlay-layer';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

type PhotoViewerProps = {
  source: ImageSource;
  label: string;
  onClose: () => void;
};

function ZoomableView({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -limit, limit);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, size.width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, size.height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() =>
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
      ),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.width) },
      { translateY: clampOffset(offsetY.get(), size.height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Shows a photo full screen, with pinch and double-tap zoom, while it is mounted. */
export function PhotoViewer({
  source,
  label,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  return (
    <OverlayLayer label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.onViewerBackground}
          />
        )}
        {status === 'failed' ? (
          <AppText color="onViewerBackground" align="center">
            {t('photo.loadFailed')}
          </AppText>
        ) : (
          <ZoomableView>
            <Image
              accessible
              accessibilityLabel={label}
              source={source}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
              style={styles.fill}
            />
          </ZoomableView>
        )}
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            label={t('close')}
            color="onViewerBackground"
            onPress={onClose}
          />
        </View>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.viewerBackground,
  },
  fill: { ...StyleSheet.absoluteFill },
  close: {
    position: 'absolute',
    left: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
