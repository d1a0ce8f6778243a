import { NavigationContainer } from '@react-navigation/native';
import { render, type RenderResult } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { UiProviders } from '@/root/ui-providers';
import type { Services } from '@/services/services';

import { createTestServices } from './create-test-services';

/** Renders a component that needs no session: with theme, text, toasts, dialogs and services. */
export function renderWithProviders(
  element: ReactElement,
  serviceOverrides: Partial<Services> = {},
): RenderResult {
  const services = createTestServices(serviceOverrides);

  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <UiProviders services={services}>
        <NavigationContainer>{children}</NavigationContainer>
      </UiProviders>
    );
  }

  return render(element, { wrapper: Wrapper });
}
