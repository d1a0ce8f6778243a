import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';

import { App } from '@/root/app';
import type { Services } from '@/services/services';

import type { DevState } from '../dev/dev-state';
import { createDevStore, type DevStore } from '../dev/dev-store';
import { HomeOpener } from '../dev/tools/home-opener';
import { createTestServices } from './create-test-services';
import type { TestHome, TestUser } from './test-api';

interface AppOptions {
  /** Without a user, the app is a fresh install. */
  user?: TestUser;
  /** Opens this home's tabs. Without it, a user starts on the Home picker. */
  home?: TestHome;
  state?: Partial<DevState>;
  services?: Partial<Services>;
}

/** Renders the whole app against the server of test/server-environment.ts, and returns its stand-ins' store. */
export async function renderApp({
  user,
  home,
  state,
  services,
}: AppOptions = {}): Promise<DevStore> {
  // Queries wait for real requests, and for modules that Babel transforms on first use.
  configure({ asyncUtilTimeout: 30_000 });
  // Sockets and responses update the app at any time, which act() cannot enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
  const store = createDevStore({
    sessionToken: user?.token ?? null,
    homeIdToOpen: home?.id ?? null,
    ...state,
  });

  render(
    <App
      services={createTestServices(
        { apiUrl: devServerUrl, ...services },
        store,
      )}
      overlay={<HomeOpener store={store} />}
    />,
  );
  return store;
}
