import type { PropsWithChildren, ReactNode } from 'react';

import { ErrorState } from '@/components/error-state';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonList } from '@/components/skeleton-list';
import { useHomeLoadState, useRefresh } from '@/state/hooks/use-sync-status';

type HomeContentProps = PropsWithChildren<{
  /** Whether the skeleton starts with a summary card. */
  hasSummary?: boolean;
}>;

/** A direct child of `Screen` that mounts `children` once the home has data. */
export function HomeContent({
  hasSummary,
  children,
}: HomeContentProps): ReactNode {
  const { status, error } = useHomeLoadState();
  const { isRefreshing, refreshHome } = useRefresh();

  if (status === 'ready') {
    return children;
  }
  return (
    <ScrollBody>
      {status === 'loading' || isRefreshing ? (
        <SkeletonList hasSummary={hasSummary} />
      ) : (
        <ErrorState error={error} onRetry={() => void refreshHome()} />
      )}
    </ScrollBody>
  );
}
