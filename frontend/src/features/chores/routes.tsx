import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { TabFeatureRoutes } from '@/navigation/feature-routes';

function ChoresScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.chores')}>{null}</Screen>;
}

export const choresRoutes: TabFeatureRoutes = { TabScreen: ChoresScreen };
