import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';
import type { ToastContent } from './use-toast';

function ToastView({
  message,
  isError = false,
  action,
  onHide,
}: ToastContent & { onHide: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error]}
    >
      {isError && (
        <Icon name="alert-circle-outline" size={20} color={colors.onError} />
      )}
      <AppText
        variant="label"
        color={isError ? 'onError' : 'inverseOnSurface'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <AppText variant="section" color="inversePrimary" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still reach its action.
  app: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastView {...props} onHide={hide} /> : null,
};

/** Renders the toasts of `useToast` above the tab bar, the FAB, screen footers and the keyboard. */
export function ToastHost(): ReactElement {
  const { size, spacing } = useTheme();
  const tabBarHeight = useSafeAreaInsets().bottom + size.tabBar;
  // The library avoids the keyboard only on iOS, and then covers the footer above it.
  const toast = (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        // The default type is an invisible button until the first toast shows.
        type="app"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={tabBarHeight + size.fab + spacing.lg + spacing.sm}
      />
    </KeyboardStickyView>
  );

  // On iOS, modal screens are presented above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createStylesHook(
  ({ colors, spacing, radius, size, shadow }) => ({
    toast: {
      alignSelf: 'stretch',
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadow.floating,
    },
    error: { backgroundColor: colors.error },
    message: { flex: 1, paddingVertical: spacing.md },
  }),
);
