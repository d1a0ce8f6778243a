import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type {
  AppleSignIn,
  AppleSignInButtonProps,
} from '@/services/apple-sign-in';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import type { DevStore } from './dev-store';

const LABEL = 'Sign in with Apple';

function FakeAppleButton({ onPress }: AppleSignInButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable aria-label={LABEL} onPress={onPress} style={styles.button}>
      <Icon name="apple" size={22} color={colors.inverseOnSurface} />
      {/* Apple's button sizes its label from its height, not from the text size setting. */}
      <AppText
        variant="row"
        weight="bold"
        color="inverseOnSurface"
        maxFontSizeMultiplier={1}
      >
        {LABEL}
      </AppText>
    </Touchable>
  );
}

export function createFakeAppleSignIn(store: DevStore): AppleSignIn {
  return {
    isAvailable: async () => store.getState().isAppleSignInAvailable,
    // Only the dev server accepts this identity token.
    requestCredential: async (nonce) => ({
      identityToken: JSON.stringify({
        subject: store.getState().appleSubject,
        nonce,
      }),
      displayName: 'Alex',
    }),
    Button: FakeAppleButton,
  };
}

const useStyles = createStylesHook(({ colors, radius, size, spacing }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
}));
