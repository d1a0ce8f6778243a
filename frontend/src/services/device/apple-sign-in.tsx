import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { z } from 'zod';

import type {
  AppleCredential,
  AppleSignIn,
  AppleSignInButtonProps,
} from '../apple-sign-in';

const cancellationSchema = z.object({
  code: z.literal('ERR_REQUEST_CANCELED'),
});

async function requestCredential(
  nonce: string,
): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } =
      await Apple.signInAsync({
        nonce,
        requestedScopes: [
          Apple.AppleAuthenticationScope.FULL_NAME,
          Apple.AppleAuthenticationScope.EMAIL,
        ],
      });
    if (!identityToken) {
      throw new Error('the Apple credential has no identityToken');
    }
    return {
      identityToken,
      authorizationCode: authorizationCode ?? undefined,
      // Housemates know each other by first name.
      displayName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}

function AppleSignInButton({ onPress }: AppleSignInButtonProps): ReactElement {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={16}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const deviceAppleSignIn: AppleSignIn = {
  isAvailable: Apple.isAvailableAsync,
  requestCredential,
  Button: AppleSignInButton,
};

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', height: 52 },
});
