import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/confirm-provider';
import { ToastHost } from '@/components/toast-host';
import { I18nProvider } from '@/i18n/i18n-provider';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { ThemeProvider } from '@/theme/theme-provider';

import { useDeviceDate } from './use-device-date';

/** Everything that shared components need. None of it depends on a session. */
export function UiProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const today = useDeviceDate(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nProvider today={today}>
              <ThemeProvider>
                <ConfirmProvider>
                  {children}
                  <ToastHost />
                </ConfirmProvider>
              </ThemeProvider>
            </I18nProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
