import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { errors } from './en/errors';

type ErrorKey = keyof typeof errors;

function isErrorKey(code: unknown): code is ErrorKey {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Returns a function that translates an error by its `code`. Exception text never reaches the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      const code =
        typeof error === 'object' && error !== null && 'code' in error
          ? error.code
          : undefined;
      return t(isErrorKey(code) ? code : 'unknown');
    },
    [t],
  );
}
