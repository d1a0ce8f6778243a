import { type ReactElement, useEffect } from 'react';

import { useHomeActions, useHomes } from '@/state/hooks/use-homes';
import { useSessionStatus } from '@/state/hooks/use-session';

import type { DevStore } from '../dev-store';

function SignedInHomeOpener({ store }: { store: DevStore }): null {
  const { homes } = useHomes();
  const { selectHome } = useHomeActions();

  useEffect(() => {
    const home = homes.find(({ id }) => id === store.getState().homeIdToOpen);
    if (home) {
      selectHome(home.id);
      store.updateState({ homeIdToOpen: null });
    }
  }, [homes, selectHome, store]);

  return null;
}

/** Opens `homeIdToOpen`, so that a test starts past the Home picker. */
export function HomeOpener({
  store,
}: {
  store: DevStore;
}): ReactElement | null {
  return useSessionStatus() === 'signedIn' ? (
    <SignedInHomeOpener store={store} />
  ) : null;
}
