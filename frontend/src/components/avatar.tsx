import { Image } from 'expo-image';
import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { getMemberColors } from '@/theme/member-colors';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

const DIAMETERS = { small: 26, medium: 36, large: 48, profile: 88 } as const;

export type AvatarProps = {
  /** An empty name shows a generic person icon. */
  name: string;
  /** The zero-based join order, which selects the color. Without it, the avatar is gray. */
  joinIndex?: number;
  source?: ImageSource;
  size?: keyof typeof DIAMETERS;
  hasRing?: boolean;
  /** Without a label, the avatar is decorative and hidden from screen readers. */
  label?: string;
};

export function Avatar({
  name,
  joinIndex,
  source,
  size = 'medium',
  hasRing = false,
  label,
}: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const { background, foreground } =
    joinIndex === undefined ? tones.neutral : getMemberColors(joinIndex);
  const diameter = DIAMETERS[size];
  const fontSize = Math.max(Math.round(diameter * 0.4), 11);
  // Destructuring iterates by code point, which keeps a surrogate pair intact.
  const [initial] = name.trim();

  return (
    <View
      {...(label === undefined
        ? { 'aria-hidden': true }
        : { accessible: true, role: 'img', 'aria-label': label })}
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: background },
      ]}
    >
      {initial === undefined ? (
        <Icon name="account-outline" size={diameter * 0.6} color={foreground} />
      ) : (
        <AppText
          weight="bold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initial.toUpperCase()}
        </AppText>
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel=""
          style={styles.photo}
        />
      )}
      {hasRing && <View style={styles.ring} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radius.full },
  ring: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
}));
