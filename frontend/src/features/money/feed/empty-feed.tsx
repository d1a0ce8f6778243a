import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useWriteGuard } from '@/household/use-write-guard';
import { useMembers } from '@/state/hooks/use-home';

import { useAddExpenseAction } from '../use-add-expense-action';

export function EmptyFeed(): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { isAdmin } = useMembers();
  const guardWrite = useWriteGuard();

  return (
    <EmptyState
      illustration="money"
      title={t('empty.title')}
      message={t('empty.message')}
      action={useAddExpenseAction()}
    >
      {isAdmin && (
        <Button
          variant="text"
          label={t('import.title')}
          onPress={() => guardWrite(() => navigation.navigate('Import'))}
        />
      )}
    </EmptyState>
  );
}
