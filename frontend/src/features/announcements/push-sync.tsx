import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useHome } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';

/** Syncs the open home when a push announces a post in it. Another home syncs when it opens. */
export function PushSync(): null {
  const { push } = useServices();
  const { id } = useHome();
  const { refreshHome } = useRefresh();

  useEffect(
    () =>
      push.onReceive(({ homeId }) => {
        if (homeId === id) void refreshHome();
      }),
    [id, push, refreshHome],
  );

  return null;
}
