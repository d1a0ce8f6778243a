import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';
import { WebSocket } from 'ws';

import { type DevServer, startDevServer } from './dev-server';

declare global {
  /** Defined in test files that use this environment. */
  var devServerUrl: string;
}

const NETWORK_GLOBALS = {
  AbortController,
  AbortSignal,
  Blob,
  fetch,
  FormData,
  Headers,
  Request,
  Response,
  URL,
  URLSearchParams,
  WebSocket,
};

/** Gives each test file its own dev server, and a working network to reach it. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  private server?: DevServer;

  override async setup(): Promise<void> {
    await super.setup();
    this.server = await startDevServer();
    this.global.devServerUrl = this.server.url;
  }

  // The "setup" event follows the preset's set-up files, which replace these globals with stubs.
  handleTestEvent({ name }: { name: string }): void {
    if (name === 'setup') {
      Object.assign(this.global, NETWORK_GLOBALS);
    }
  }

  override async teardown(): Promise<void> {
    await this.server?.stopServer();
    await super.teardown();
  }
}
