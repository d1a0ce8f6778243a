// Exports the iOS and Android bundles, prints their sizes, and fails if either contains development code.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exportProject, FRONTEND_DIRECTORY } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');
const ROOT_COMPONENT_SOURCE = '/frontend/src/root/app.tsx';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(frontend\/(dev|e2e|simulation|test)|scripts|node_modules\/(hallway-dev|react-native-web))\//;

async function readJson<Value>(relativePath: string): Promise<Value> {
  return JSON.parse(
    await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'),
  );
}

async function checkBundle(
  platform: string,
  bundlePath: string,
): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(
    `${bundlePath}.map`,
  );
  // Without this, a change in the form of source paths would make the check pass on anything.
  if (!sources.includes(ROOT_COMPONENT_SOURCE)) {
    throw new Error(
      `the ${platform} source map does not list ${ROOT_COMPONENT_SOURCE}`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle contains:\n${developmentSources.join('\n')}`,
    );
  }

  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundlePath));
  const mebibytes = (size / 2 ** 20).toFixed(2);
  console.log(`| ${platform} | ${mebibytes} MiB | ${sources.length} |`);
}

async function main(): Promise<void> {
  await exportProject(FRONTEND_DIRECTORY, [
    '--source-maps',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  ]);
  const { fileMetadata } = await readJson<{
    fileMetadata: Record<string, { bundle: string }>;
  }>('metadata.json');
  console.log('| Release bundle | Hermes bytecode | Modules |');
  console.log('| --- | --- | --- |');
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    await checkBundle(platform, bundle);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
