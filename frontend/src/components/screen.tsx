import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/create-styles-hook';

import { ScreenFooter } from './screen-footer';
import { ScreenHeader } from './screen-header';
import type { ScreenHeaderProps } from './screen-header';
import { useBottomInset } from './use-bottom-inset';

type ScreenProps = Partial<ScreenHeaderProps> & {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` handle the keyboard themselves. */
  avoidsKeyboard?: boolean;
};

/** The root of every screen. Without `title`, it has no header. */
export function Screen({
  title,
  children,
  footer,
  avoidsKeyboard = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
