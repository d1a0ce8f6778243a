import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { generateId } from '@/services/device/generate-id';
import type { CrashReporter, Services, Settings } from '@/services/services';

import { loadBrowserServices } from './browser/browser-services';
import type { LaunchOptions } from './dev-globals';
import { type DevStore, loadDevStore } from './dev-store';
import { createFakeBilling } from './fake-billing';
import { createFakePush, startPushPolling } from './fake-push';
import { EXAMPLE_LEGAL_URLS } from './legal-urls';

export interface DevEnvironment {
  services: Services;
  store: DevStore;
  hasDevTools: boolean;
}

const IS_BROWSER = Platform.OS === 'web';
const crashReporter: CrashReporter = { reportError: console.error };

/** The dev server runs on the machine that served the bundle. On a phone, localhost is the phone. */
function getDefaultLaunchOptions(): LaunchOptions {
  const host = IS_BROWSER
    ? location.hostname
    : (Constants.expoConfig?.hostUri ?? 'localhost').split(':')[0];
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
  return { apiUrl: `http://${host}:${port}`, hasDevTools: true };
}

async function loadDeviceServices(settings: Settings): Promise<Services> {
  // Imported on demand, because these modules log warnings when a browser loads them.
  const { createDeviceServices } = await import('@/root/device-services');
  return createDeviceServices(settings, crashReporter);
}

/** A phone uses its real modules, except for billing and push, which need store credentials. */
export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const { apiUrl, hasDevTools } =
    globalThis.devLaunchOptions ?? getDefaultLaunchOptions();
  const settings = { apiUrl, legalUrls: EXAMPLE_LEGAL_URLS };
  const store = await loadDevStore();
  const platformServices = IS_BROWSER
    ? await loadBrowserServices(store)
    : await loadDeviceServices(settings);

  startPushPolling(store, apiUrl);
  globalThis.devStore = store;

  return {
    store,
    hasDevTools,
    services: {
      ...platformServices,
      ...settings,
      crashReporter,
      billing: createFakeBilling(store, generateId),
      push: createFakePush(store, generateId),
    },
  };
}
