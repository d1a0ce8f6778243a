import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/root/app';
import { createDeviceServices } from '@/root/device-services';
import { createCrashReporter } from '@/services/device/crash-reporter';

const settingsSchema = z.object({
  apiUrl: z.url().transform((url) => url.replace(/\/+$/, '')),
  legalUrls: z.object({ terms: z.url(), privacy: z.url() }),
});

const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);

// Expo inlines these variables, and app.config.ts refuses a release build without them.
const settings = settingsSchema.parse({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
});
const services = createDeviceServices(settings, crashReporter);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
