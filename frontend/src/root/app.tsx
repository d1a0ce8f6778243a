import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';

import { WelcomeAccessoryContext } from '@/navigation/welcome-accessory';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { createSessionManager } from '@/state/create-session-manager';
import { StateProvider } from '@/state/state-provider';
import { FONT_SOURCES } from '@/theme/fonts';

import { ErrorBoundary } from './error-boundary';
import { SessionGate } from './session-gate';
import { UiProviders } from './ui-providers';

interface AppProps {
  services: Services;
  /** Shown below the Welcome screen's sign-in form. */
  welcomeAccessory?: ReactNode;
  /** Drawn above every screen. */
  overlay?: ReactNode;
}

/** It sits inside the error boundary, so that a retry starts with a new manager. */
function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  return <StateProvider manager={manager}>{children}</StateProvider>;
}

export function App({
  services,
  welcomeAccessory,
  overlay,
}: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // The system font takes over if loading fails.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <UiProviders services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary crashReporter={services.crashReporter}>
        <SessionProvider>
          <WelcomeAccessoryContext value={welcomeAccessory}>
            {canRenderText && <SessionGate />}
          </WelcomeAccessoryContext>
          {overlay}
        </SessionProvider>
      </ErrorBoundary>
    </UiProviders>
  );
}
