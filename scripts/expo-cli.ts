import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const FRONTEND_DIRECTORY = path.resolve(__dirname, '../frontend');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli', {
  paths: [FRONTEND_DIRECTORY],
});

/** Keeps Expo from contacting its servers. */
export const OFFLINE_EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode skips the debugger's download, but also hides the QR code that a terminal needs.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Runs `expo export` in `projectDirectory`. A rejection carries the command's output. */
export async function exportProject(
  projectDirectory: string,
  flags: string[],
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...flags],
    {
      cwd: projectDirectory,
      env: OFFLINE_EXPO_ENV,
    },
  );
}
