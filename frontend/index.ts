import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/root/app';
import { createDeviceServices } from '@/root/device-services';
import { createCrashReporter } from '@/services/device/crash-reporter';

const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
}
const services = createDeviceServices(apiUrl, crashReporter);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
