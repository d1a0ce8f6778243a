import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from 'react';

import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonList } from '@/components/skeleton-list';

/** Answers the tap that opens a screen with a skeleton, and mounts `children` once that has painted. */
export function DeferredScreen({
  title = '',
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const isMounted = useDeferredValue(true, false);

  if (isMounted) return children;
  return (
    <Screen title={title}>
      <ScrollBody>
        <SkeletonList />
      </ScrollBody>
    </Screen>
  );
}
