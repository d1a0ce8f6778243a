import type { FeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { AccountScreen } from './account-screen';
import { AddEmailCodeScreen, AddEmailScreen } from './add-email-screens';
import { DeleteAccountScreen } from './delete-account-screen';
import { NameEditorScreen } from './name-editor-screen';
import { NameStepScreen } from './name-step-screen';
import { SignInCodeScreen } from './sign-in-code-screen';
import { WelcomeScreen } from './welcome-screen';

export const accountRoutes: FeatureRoutes = {
  signedOutScreens: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  ),
  onboardingScreens: (
    <Stack.Screen name="NameStep" component={NameStepScreen} />
  ),
  userScreens: (
    <>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen
        name="NameEditor"
        component={NameEditorScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="AddEmail" component={AddEmailScreen} />
      <Stack.Screen name="AddEmailCode" component={AddEmailCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
