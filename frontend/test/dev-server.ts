import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import {
  BACKEND_DIRECTORY,
  buildDevServer,
  waitUntilReady,
} from '../../scripts/dev-server-process';
import { listenOnFreePort } from './listen-on-free-port';

export interface DevServer {
  url: string;
  stopServer(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Starts a dev server with its own port, clock and throwaway database schema. */
export async function startDevServer(): Promise<DevServer> {
  const binary = await buildDevServer();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(binary.path, ['-ephemeral'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, PORT: String(port) },
  });
  const closed = once(child, 'close');
  const outputChunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => outputChunks.push(String(chunk)));
  }

  async function stopServer(): Promise<void> {
    child.kill('SIGINT');
    await closed;
    await binary.remove();
  }

  if (!(await waitUntilReady(url, child))) {
    await stopServer();
    throw new Error(`the dev server did not start:\n${outputChunks.join('')}`);
  }
  return { url, stopServer };
}
