import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { TabFeatureRoutes } from '@/navigation/feature-routes';

function ShoppingScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.shopping')}>{null}</Screen>;
}

export const shoppingRoutes: TabFeatureRoutes = { TabScreen: ShoppingScreen };
