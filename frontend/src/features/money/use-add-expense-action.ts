import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/action';
import { useWriteGuard } from '@/household/use-write-guard';

export function useAddExpenseAction(): Action {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  return {
    label: t('addExpense'),
    icon: 'plus',
    onPress: () => guardWrite(() => navigation.navigate('ExpenseEditor')),
  };
}
