import { type ReactElement, useEffect, useState } from 'react';

import { App } from '@/root/app';

import {
  type DevEnvironment,
  loadDevEnvironment,
} from './load-dev-environment';
import { DevPanel } from './tools/dev-panel';
import { HomeOpener } from './tools/home-opener';
import { TestLogins } from './tools/test-logins';

export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment>();

  useEffect(() => {
    void loadDevEnvironment().then(setEnvironment);
  }, []);

  if (!environment) {
    return null;
  }
  const { services, store, hasDevTools } = environment;
  return (
    <App
      services={services}
      welcomeAccessory={hasDevTools && <TestLogins />}
      overlay={
        <>
          <HomeOpener store={store} />
          {hasDevTools && <DevPanel store={store} />}
        </>
      }
    />
  );
}
