import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../services';

/**
 * Keeps only what locates a fault: error types, stack frames, and the app's and
 * device's versions. Messages are dropped because they can quote household
 * text, an invite code or a token.
 */
export function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(
        ({ type, stacktrace, mechanism }) => ({
          type,
          stacktrace,
          mechanism,
        }),
      ),
    },
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: (error) => console.error(error) };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, taps and logs, and native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
