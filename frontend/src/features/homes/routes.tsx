import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { FeatureRoutes } from '@/navigation/feature-routes';
import { Stack } from '@/navigation/stack';

function HomePickerScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('appName')}>{null}</Screen>;
}

export const homesRoutes: FeatureRoutes = {
  userScreens: <Stack.Screen name="HomePicker" component={HomePickerScreen} />,
};
