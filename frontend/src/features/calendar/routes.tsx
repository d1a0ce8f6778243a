import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { TabFeatureRoutes } from '@/navigation/feature-routes';

function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.calendar')}>{null}</Screen>;
}

export const calendarRoutes: TabFeatureRoutes = { TabScreen: CalendarScreen };
