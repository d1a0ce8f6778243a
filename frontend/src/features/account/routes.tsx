import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import type { FeatureRoutes } from '@/navigation/feature-routes';
import { Stack } from '@/navigation/stack';
import { WelcomeAccessoryContext } from '@/navigation/welcome-accessory';

function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('appName')}>{use(WelcomeAccessoryContext)}</Screen>;
}

function NameStepScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('appName')}>{null}</Screen>;
}

export const accountRoutes: FeatureRoutes = {
  signedOutScreens: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  onboardingScreens: (
    <Stack.Screen name="NameStep" component={NameStepScreen} />
  ),
};
