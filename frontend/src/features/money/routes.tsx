import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { TabFeatureRoutes } from '@/navigation/feature-routes';

function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.money')}>{null}</Screen>;
}

export const moneyRoutes: TabFeatureRoutes = { TabScreen: MoneyScreen };
