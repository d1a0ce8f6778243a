import { type ChildProcess, execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

export const BACKEND_DIRECTORY = path.resolve(__dirname, '../backend');
const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

interface DevServerBinary {
  path: string;
  remove(): Promise<void>;
}

/** Builds backend/dev, unless DEV_SERVER_BINARY names an existing build. `go run` would not pass signals on. */
export async function buildDevServer(): Promise<DevServerBinary> {
  if (process.env.DEV_SERVER_BINARY) {
    return { path: process.env.DEV_SERVER_BINARY, remove: async () => {} };
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hallway-'));
  const binaryPath = path.join(outputDirectory, 'dev-server');
  await promisify(execFile)('go', ['build', '-o', binaryPath, './dev'], {
    cwd: BACKEND_DIRECTORY,
  });
  return {
    path: binaryPath,
    remove: () => rm(outputDirectory, { recursive: true }),
  };
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves to false when `child` exits, or the timeout passes, before `url` is ready. */
export async function waitUntilReady(
  url: string,
  child: ChildProcess,
): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
