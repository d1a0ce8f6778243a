import { parseArgs } from 'node:util';

import { startDevServer } from '../test/dev-server';
import { TestApi } from '../test/test-api';
import { EventCounts } from './faults';
import { Scenario } from './scenario';

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, got "${text}"`);
  }
  return Number(text);
}

/** Runs the seeds one at a time, since each moves the server's clock, and returns the failed ones. */
async function runSeeds(
  api: TestApi,
  seeds: number[],
  operationCount: number,
): Promise<number[]> {
  const counts = new EventCounts();
  const failedSeeds: number[] = [];
  for (const seed of seeds) {
    try {
      await (
        await Scenario.createForSeed(api, seed, counts)
      ).runPhases(operationCount);
      console.log(`seed ${seed}: passed`);
    } catch (error) {
      failedSeeds.push(seed);
      console.error(
        `seed ${seed}: FAILED: ${error instanceof Error ? error.message : String(error)}`,
      );
    }
  }
  console.log(counts.formatCounts());
  return failedSeeds;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '200' },
      'first-seed': { type: 'string', default: '1' },
      operations: { type: 'string', default: '200' },
    },
  });
  const firstSeed = parseCount('first-seed', values['first-seed']);
  const seeds = Array.from(
    { length: parseCount('seeds', values.seeds) },
    (_, index) => firstSeed + index,
  );
  const operationCount = parseCount('operations', values.operations);

  const server = await startDevServer();
  try {
    const failedSeeds = await runSeeds(
      new TestApi(server.url),
      seeds,
      operationCount,
    );
    console.log(
      `${seeds.length - failedSeeds.length} of ${seeds.length} seeds passed`,
    );
    if (failedSeeds.length > 0) process.exitCode = 1;
  } finally {
    await server.stopServer();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
