import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/use-error-message';

import { EmptyState } from './empty-state';

type ErrorStateProps = { error: unknown; onRetry: () => void; title?: string };

export function ErrorState({
  error,
  onRetry,
  title,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration="error"
      title={title ?? t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
