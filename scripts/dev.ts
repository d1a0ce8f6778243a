// Starts the dev server, then Metro, and stops both when either exits.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  BACKEND_DIRECTORY,
  buildDevServer,
  waitUntilReady,
} from './dev-server-process';
import {
  EXPO_CLI_PATH,
  FRONTEND_DIRECTORY,
  OFFLINE_EXPO_ENV,
} from './expo-cli';

const API_PORT = process.env.PORT || '8080';
const METRO_PORT = process.env.METRO_PORT || '8081';

function startMetro(isLan: boolean): ChildProcess {
  const hostFlag = isLan ? '--lan' : '--localhost';
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', hostFlag, '--port', METRO_PORT],
    {
      cwd: path.join(FRONTEND_DIRECTORY, 'dev'),
      env: { ...OFFLINE_EXPO_ENV, EXPO_PUBLIC_DEV_API_PORT: API_PORT },
      stdio: 'inherit',
    },
  );
}

function printInstructions(isLan: boolean): void {
  const phoneInstructions = isLan
    ? 'scan the QR code below with the development build'
    : 'run `npm run dev -- --lan`, then scan the QR code with the development build';
  console.log(`
Hallway is starting. Ctrl-C stops it.
  Browser preview  http://localhost:${METRO_PORT}
  Phone            ${phoneInstructions}
                   (frontend/README.md explains how to install that build)
  API              http://localhost:${API_PORT}
`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const isLan = values.lan ?? false;
  const children: ChildProcess[] = [];
  const exits: Promise<unknown>[] = [];
  let isStopping = false;

  function stopChildren(): void {
    isStopping = true;
    children.forEach((child) => child.kill('SIGINT'));
  }

  function superviseChild(child: ChildProcess): void {
    children.push(child);
    exits.push(once(child, 'exit'));
    child.on('exit', (exitCode) => {
      if (!isStopping) {
        process.exitCode = exitCode ?? 1;
        stopChildren();
      }
    });
  }

  const binary = await buildDevServer();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  const server = spawn(binary.path, isLan ? ['-lan'] : [], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  superviseChild(server);

  const isReady = await waitUntilReady(`http://127.0.0.1:${API_PORT}`, server);
  if (!isStopping && isReady) {
    printInstructions(isLan);
    superviseChild(startMetro(isLan));
  } else if (!isStopping) {
    console.error(`the dev server did not become ready on PORT ${API_PORT}`);
    process.exitCode = 1;
    stopChildren();
  }
  await Promise.all(exits);
  await binary.remove();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
