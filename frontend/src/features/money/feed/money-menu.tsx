import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { useWriteGuard } from '@/household/use-write-guard';
import { useMembers } from '@/state/hooks/use-home';

import { useExport } from './use-export';

type MoneyMenuProps = { isVisible: boolean; onClose: () => void };

export function MoneyMenu(props: MoneyMenuProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { isAdmin } = useMembers();
  const guardWrite = useWriteGuard();
  const { isExporting, startExport } = useExport();

  const importAction: SheetAction = {
    icon: 'tray-arrow-down',
    label: t('import.title'),
    description: t('menu.import'),
    onPress: () => guardWrite(() => navigation.navigate('Import')),
  };
  const actions: SheetAction[] = [
    {
      icon: 'swap-horizontal',
      label: t('menu.recordPayment'),
      description: t('menu.recordPaymentDescription'),
      onPress: () => guardWrite(() => navigation.navigate('SettleUp')),
    },
    {
      icon: 'repeat',
      label: t('series.title'),
      description: t('menu.series'),
      onPress: () => navigation.navigate('SeriesList'),
    },
    ...(isAdmin ? [importAction] : []),
    {
      icon: 'tray-arrow-up',
      label: t('menu.export'),
      description: t('menu.exportDescription'),
      isDisabled: isExporting,
      onPress: startExport,
    },
  ];

  return <ActionSheet {...props} title={t('menu.title')} actions={actions} />;
}
