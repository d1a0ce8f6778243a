import { Image } from 'expo-image';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { PhotoViewer } from './photo-viewer';
import { Touchable } from './touchable';

type PhotoThumbnailProps = {
  label: string;
  /** Undefined while the photo is still on another member's device. */
  source: ImageSource | undefined;
  /** The full-size photo for the viewer. Defaults to `source`. */
  fullSource?: ImageSource;
  status?: 'ready' | 'pending' | 'failed';
  /** Shows "Retry photo" while `status` is `failed`. */
  onRetry?: () => void;
  size?: 'small' | 'medium' | 'wide';
};

/** A photo preview that opens the full-screen viewer. */
export function PhotoThumbnail({
  label,
  source,
  fullSource = source,
  status = 'ready',
  onRetry,
  size = 'small',
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isFailed = status === 'failed';

  return (
    <View style={size === 'wide' ? styles.column : styles.row}>
      <Touchable
        aria-label={
          status === 'ready' ? label : t('photo.uploading', { label })
        }
        disabled={!fullSource}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, styles[size]]}
      >
        <Icon name="image" size={22} />
        {source && (
          <Image
            source={source}
            recyclingKey={source.uri}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        {status !== 'ready' && (
          <View style={styles.status}>
            <Icon
              name={isFailed ? 'alert-circle' : 'cloud-upload-outline'}
              size={14}
              color={isFailed ? colors.error : colors.onSurface}
            />
          </View>
        )}
      </Touchable>
      {isFailed && onRetry && (
        <Button
          isCompact
          variant="tonal"
          label={t('photo.retry')}
          onPress={onRetry}
        />
      )}
      {isViewerOpen && fullSource && (
        <PhotoViewer
          source={fullSource}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius, size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  small: { width: size.touchTarget, height: size.touchTarget },
  medium: { width: 72, height: 72 },
  wide: { height: 180, borderRadius: radius.card },
  status: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
