import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { buildDevServer } from '../../../scripts/dev-server-process';
import { exportProject, FRONTEND_DIRECTORY } from '../../../scripts/expo-cli';
import { listenOnFreePort } from '../../test/listen-on-free-port';

const DEV_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dev');

/** Exports the dev entry for the browser, serves it, and returns its URL. */
async function serveWebExport(): Promise<string> {
  await exportProject(DEV_DIRECTORY, ['--platform', 'web']);
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }),
  );
  return `http://127.0.0.1:${await listenOnFreePort(server.unref())}`;
}

/** Prepares what all workers share, and passes it to them in environment variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const [binary, appUrl] = await Promise.all([
    buildDevServer(),
    process.env.E2E_APP_URL ?? serveWebExport(),
  ]);
  process.env.DEV_SERVER_BINARY = binary.path;
  process.env.E2E_APP_URL = appUrl;
  return binary.remove;
}
