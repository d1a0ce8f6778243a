import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode?: string;
  /** Apple provides the name only on the first authorization. */
  displayName?: string;
}

export interface AppleSignInButtonProps {
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** `nonce` comes from the server. Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
  /** Fills its parent's width. Render it only when `isAvailable` resolves to true. */
  Button: ComponentType<AppleSignInButtonProps>;
}
