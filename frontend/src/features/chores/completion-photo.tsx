import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreCompletion } from '@/api/types';
import { RowPhoto } from '@/household/row-photo';
import { useMemberName } from '@/household/use-member-name';

export function hasPhoto({ photoRef, photoPending }: ChoreCompletion): boolean {
  return photoRef !== null || photoPending;
}

export function CompletionPhoto({
  completion,
}: {
  completion: ChoreCompletion;
}): ReactElement {
  const { t } = useTranslation('chores');
  const name = useMemberName()(completion.doneBy);

  return <RowPhoto row={completion} label={t('history.photo', { name })} />;
}
