import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconButtonProps } from './icon-button';
import { Touchable } from './touchable';

export type ScreenHeaderProps = {
  title: string;
  /** `back` and `close` leave the screen. */
  leading?: 'back' | 'close' | IconButtonProps;
  actions?: readonly IconButtonProps[];
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
};

function BackButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={t(kind)}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({
  title,
  leading,
  actions = [],
  titleAction,
}: ScreenHeaderProps): ReactElement {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // Both sides take the width of the wider one, which keeps the title centered.
  const sideStyle = [
    styles.side,
    { width: Math.max(actions.length, 1) * size.touchTarget },
  ];
  const titleText = (
    <AppText
      role="heading"
      variant="title"
      align="center"
      numberOfLines={isLargeText ? 2 : 1}
      maxFontSizeMultiplier={1.3}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {typeof leading === 'string' ? (
          <BackButton kind={leading} />
        ) : (
          leading && <IconButton {...leading} />
        )}
      </View>
      <View style={styles.center}>
        {titleAction ? (
          <Touchable
            aria-label={titleAction.label}
            onPress={titleAction.onPress}
            style={styles.titleButton}
          >
            {titleText}
            <Icon name="chevron-down" size={20} color={colors.onSurface} />
          </Touchable>
        ) : (
          title !== '' && titleText
        )}
      </View>
      <View style={sideStyle}>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, size }) => ({
  header: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm - spacing.xxs,
  },
  side: { flexDirection: 'row' },
  center: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
}));
