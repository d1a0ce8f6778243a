import type { DevStore } from './dev-store';

export interface LaunchOptions {
  apiUrl: string;
  /** Whether the test logins and the dev panel's button are shown. */
  hasDevTools: boolean;
}

// The channel between Playwright and the dev entry.
declare global {
  /** Set by a test before the bundle runs. */
  var devLaunchOptions: LaunchOptions | undefined;
  /** Set by the dev entry once it has loaded. */
  var devStore: DevStore | undefined;
}
