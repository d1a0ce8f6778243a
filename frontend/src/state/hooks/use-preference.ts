import { useCallback } from 'react';

import { useUserSession } from '../contexts';
import type { PreferenceValue } from '../session/account';
import { useSelector } from './use-observable';

/** A small per-user setting that is stored on this device and erased on sign-out. */
export function usePreference<Value extends PreferenceValue>(
  key: string,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void] {
  const { account } = useUserSession();
  const value = useSelector(account, ({ preferences }) => preferences[key]);
  const setValue = useCallback(
    (newValue: Value) =>
      account.updateFields({
        preferences: { ...account.get().preferences, [key]: newValue },
      }),
    [account, key],
  );
  return [value === undefined ? defaultValue : (value as Value), setValue];
}
