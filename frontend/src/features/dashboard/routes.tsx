import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { TabFeatureRoutes } from '@/navigation/feature-routes';

function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.home')}>{null}</Screen>;
}

export const dashboardRoutes: TabFeatureRoutes = { TabScreen: DashboardScreen };
