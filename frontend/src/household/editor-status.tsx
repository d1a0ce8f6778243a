import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';

import { HomeStatus } from './home-status';

/** The notices above an editor's fields. The fields stay, so that typed text is not lost. */
export function EditorStatus({
  isDeleted,
}: {
  isDeleted: boolean;
}): ReactElement {
  const { t } = useTranslation('sync');

  return isDeleted ? (
    <Banner tone="error" message={t('missingRow.whileEditing')} />
  ) : (
    <HomeStatus />
  );
}
