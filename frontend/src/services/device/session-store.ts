import * as SecureStore from 'expo-secure-store';

import type { SessionStore } from '../services';

const TOKEN_KEY = 'sessionToken';
const RETIRED_TOKENS_KEY = 'retiredTokens';

// THIS_DEVICE_ONLY keeps the token out of backups: a session belongs to one phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceSessionStore: SessionStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  getRetiredTokens: async () =>
    JSON.parse(
      (await SecureStore.getItemAsync(RETIRED_TOKENS_KEY, OPTIONS)) ?? '[]',
    ),
  setRetiredTokens: (tokens) =>
    SecureStore.setItemAsync(
      RETIRED_TOKENS_KEY,
      JSON.stringify(tokens),
      OPTIONS,
    ),
};
