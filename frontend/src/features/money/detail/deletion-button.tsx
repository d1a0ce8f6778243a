import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense, Settlement } from '@/api/types';
import { Button } from '@/components/button';
import { useToast } from '@/components/use-toast';
import { useRowActions } from '@/household/use-row-actions';
import { useRowPermissions } from '@/household/use-row-permissions';

import { useFormerBalanceWarning } from '../balances/use-former-balance-warning';

type DeletionButtonProps = {
  collection: 'expenses' | 'settlements';
  row: Expense | Settlement;
};

/** Deletes the row, or restores a deleted one. It renders nothing for those who may not. */
export function DeletionButton({
  collection,
  row,
}: DeletionButtonProps): ReactElement | null {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const { canChange, canDelete } = useRowPermissions(row.createdBy);
  const { tryEnqueue, deleteWithUndo } = useRowActions();
  const confirmFormerBalances = useFormerBalanceWarning();

  async function deleteRow(): Promise<void> {
    const isConfirmed = await confirmFormerBalances({
      before: row,
      after: { ...row, deletedAt: new Date().toISOString() },
      confirmLabel: t('common:delete'),
    });
    const message = t(`deletion.${collection}.deleted`);
    if (isConfirmed && (await deleteWithUndo(collection, row.id, message))) {
      navigation.goBack();
    }
  }

  async function restoreRow(): Promise<void> {
    const isConfirmed = await confirmFormerBalances({
      before: row,
      after: { ...row, deletedAt: null },
      confirmLabel: t('common:restore'),
    });
    const write = { type: 'restoreRow', collection, id: row.id } as const;
    if (isConfirmed && (await tryEnqueue(write))) {
      toast.showMessage(t(`deletion.${collection}.restored`));
    }
  }

  if (row.deletedAt !== null) {
    return canChange ? (
      <Button
        variant="tonal"
        icon="restore"
        label={t(`deletion.${collection}.restore`)}
        onPress={() => void restoreRow()}
      />
    ) : null;
  }
  return canDelete ? (
    <Button
      variant="dangerText"
      label={t(`deletion.${collection}.delete`)}
      onPress={() => void deleteRow()}
    />
  ) : null;
}
