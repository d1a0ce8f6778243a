import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent, Chore } from '@/api/types';
import { Banner } from '@/components/banner';

import { useRowActions } from './use-row-actions';
import { useRowPermissions } from './use-row-permissions';

type DeletedNoticeProps = {
  collection: 'chores' | 'events';
  row: Chore | CalendarEvent;
};

/** Says that `row` is deleted, and offers Restore to those who may. It renders nothing for a live row. */
export function DeletedNotice({
  collection,
  row,
}: DeletedNoticeProps): ReactElement | null {
  const { t } = useTranslation(['chores', 'common']);
  const { tryEnqueue } = useRowActions();
  const { canChange } = useRowPermissions(row.createdBy);

  if (row.deletedAt === null) return null;

  const restoreAction = {
    label: t('common:restore'),
    onPress: () =>
      void tryEnqueue({ type: 'restoreRow', collection, id: row.id }),
  };
  return (
    <Banner
      tone="warning"
      icon="trash-can-outline"
      title={t('deletedRow.title')}
      action={canChange ? restoreAction : undefined}
    />
  );
}
