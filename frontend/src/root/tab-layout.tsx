import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { usePaintedValue } from '@/components/use-painted-value';
import { UpdateBoundary } from '@/state/update-boundary';

import { DeferredScreen } from './deferred-screen';

type TabLayoutProps = PropsWithChildren<{ routeKey: string; title?: string }>;

/** A tab ignores state changes while another is selected, and catches up once it has painted. */
export function TabLayout({
  routeKey,
  title,
  children,
}: TabLayoutProps): ReactElement {
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.key === routeKey,
  );
  const isPaused = usePaintedValue(!isSelected);

  return (
    <DeferredScreen title={title}>
      <UpdateBoundary isPaused={isPaused}>{children}</UpdateBoundary>
    </DeferredScreen>
  );
}
