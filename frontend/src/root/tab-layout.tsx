import { useNavigationState } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
} from 'react';

import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonList } from '@/components/skeleton-list';
import { UpdateBoundary } from '@/state/update-boundary';

type TabLayoutProps = PropsWithChildren<{ routeKey: string; title?: string }>;

/**
 * Keeps a tab's work out of the frame that answers a tap. The tab mounts after its skeleton has
 * painted, ignores state changes while another tab is selected, and catches up after it is shown.
 */
export function TabLayout({
  routeKey,
  title,
  children,
}: TabLayoutProps): ReactElement {
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.key === routeKey,
  );
  const isPaused = useDeferredValue(!isSelected);
  const isMounted = useDeferredValue(true, false);

  return isMounted ? (
    <UpdateBoundary isPaused={isPaused}>{children}</UpdateBoundary>
  ) : (
    <Screen title={title}>
      <ScrollBody>
        <SkeletonList />
      </ScrollBody>
    </Screen>
  );
}
