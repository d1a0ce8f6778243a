import {
  test as baseTest,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';

import type { LaunchOptions } from '../../dev/dev-globals';
import { DEV_STATE_KEY, type DevState } from '../../dev/dev-state';
import { type DevServer, startDevServer } from '../../test/dev-server';
import { TestApi, type TestHome, type TestUser } from '../../test/test-api';
import { captureScreen } from './capture-screen';
import { Device } from './device';
import { startNetworkProxy } from './network-proxy';

interface DeviceOptions extends Pick<
  BrowserContextOptions,
  'locale' | 'timezoneId'
> {
  /** Without a user, the device is a fresh install. */
  user?: TestUser;
  /** Opens this home's tabs. Without it, a user starts on the Home picker. */
  home?: TestHome;
  /** The link that launches the app, such as /join/CODE. */
  urlPath?: string;
  state?: Partial<DevState>;
  hasDevTools?: boolean;
}

interface TestClock {
  /** The difference between the test's time and the real time. */
  offsetMs: number;
}

interface TestFixtures {
  testClock: TestClock;
  devices: Device[];
  api: TestApi;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Sets the clock of the server and of every device, including those opened later. */
  setClock: (now: Date | string) => Promise<void>;
  captureScreen: typeof captureScreen;
}

function createStorageState(
  origin: string,
  { user, home, state }: DeviceOptions,
): BrowserContextOptions['storageState'] {
  const value = JSON.stringify({
    sessionToken: user?.token ?? null,
    homeIdToOpen: home?.id ?? null,
    ...state,
  });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: DEV_STATE_KEY, value }] }],
  };
}

export const test = baseTest.extend<TestFixtures, { devServer: DevServer }>({
  devServer: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  api: ({ devServer }, provide) => provide(new TestApi(devServer.url)),

  testClock: async ({ api }, provide) => {
    const testClock = { offsetMs: 0 };
    await provide(testClock);
    // The worker's next test uses the same server.
    if (testClock.offsetMs !== 0) {
      await api.setClock(new Date());
    }
  },

  devices: async ({}, provide) => {
    const devices: Device[] = [];
    await provide(devices);
    for (const { page, network } of devices) {
      await page.context().close();
      network.stopProxy();
    }
  },

  setClock: ({ api, devices, testClock }, provide) =>
    provide(async (now) => {
      testClock.offsetMs = new Date(now).getTime() - Date.now();
      await api.setClock(new Date(now));
      for (const { page } of devices) {
        await page.clock.setSystemTime(now);
      }
    }),

  openDevice: async ({ browser, devServer, devices, testClock }, provide) => {
    const appUrl = process.env.E2E_APP_URL ?? '';
    const uncaughtErrors: Error[] = [];

    await provide(async (options = {}) => {
      const { locale, timezoneId, urlPath, hasDevTools = false } = options;
      const context = await browser.newContext({
        ...(locale && { locale }),
        ...(timezoneId && { timezoneId }),
        baseURL: appUrl,
        storageState: createStorageState(appUrl, options),
      });
      const network = await startNetworkProxy(devServer.url);
      await context.addInitScript(
        (launchOptions: LaunchOptions) => {
          globalThis.devLaunchOptions = launchOptions;
        },
        { apiUrl: network.url, hasDevTools },
      );
      // Against a running Metro, an edit would otherwise reload the app in mid-test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      if (testClock.offsetMs !== 0) {
        await context.clock.setSystemTime(Date.now() + testClock.offsetMs);
      }

      const device = new Device(await context.newPage(), network);
      devices.push(device);
      device.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await device.launch(urlPath);
      if (options.home) {
        await device.page.waitForFunction(
          () => globalThis.devStore?.getState().homeIdToOpen === null,
        );
      }
      return device;
    });

    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  captureScreen: ({}, provide) => provide(captureScreen),
});
