import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { useErrorMessage } from '@/i18n/use-error-message';

/** Explains a failed preview or import, with the line and value that caused it. */
export function ImportError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('money');
  const getErrorMessage = useErrorMessage();

  function describeError(): string {
    if (hasErrorCode(error, 'import_invalid_row')) {
      const { line = '', value = '' } = error.params;
      return value === ''
        ? t('import.emptyCell', { line })
        : t('import.invalidRow', { line, value });
    }
    if (hasErrorCode(error, 'import_total_mismatch')) {
      return t('import.totalMismatch', { line: error.params.line ?? '' });
    }
    return hasErrorCode(error, 'too_large')
      ? t('import.tooLarge')
      : getErrorMessage(error);
  }

  return (
    <Banner tone="error" title={t('import.failed')} message={describeError()} />
  );
}
