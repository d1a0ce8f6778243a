import assert from 'node:assert/strict';

import { createHomeView, type HomeView } from '@/state/rows/home-view';
import { COLLECTIONS, findRow, type AnyRow } from '@/state/rows/table';
import type { QueueEntry } from '@/state/writes/queue-entry';

/** The fields whose value the server takes from its own clock. */
const INSTANT_FIELD =
  /^(created|updated|deleted|purchased|edited|done)At$|^at$/;

/** Asserts that the rows shown while `entry` was queued are those that the server then stored. */
export function assertPredictedResult(
  entry: QueueEntry,
  predicted: HomeView,
  confirmed: HomeView,
): void {
  const description = JSON.stringify(entry.write);
  assertEqual(
    predicted.home,
    confirmed.home,
    `the prediction of ${description}`,
  );
  for (const collection of COLLECTIONS) {
    for (const row of confirmed.tables[collection].rows) {
      const predictedRow = findRow<AnyRow>(
        predicted.tables[collection],
        row.id,
      );
      const isSeriesCopy =
        'seriesId' in row && row.seriesId !== null && row.seriesId !== row.id;
      if (isSeriesCopy && !predictedRow) continue;
      assertEqual(
        maskInstants(predictedRow),
        maskInstants(row),
        `the prediction of ${description}`,
      );
    }
  }
}

/** Asserts that applying `entry` on top of its own result changes nothing. */
export function assertIdempotentReducer(
  entry: QueueEntry,
  view: HomeView,
): void {
  const reapplied = createHomeView(view.confirmed, [entry], view.members.myId);
  const subject = `a second application of ${JSON.stringify(entry.write)}`;
  assertEqual(reapplied.home, view.home, subject);
  for (const collection of COLLECTIONS) {
    assertEqual(
      reapplied.tables[collection].rows,
      view.tables[collection].rows,
      subject,
    );
  }
}

/** Like `assert.deepEqual`, with `subject` before the difference. */
export function assertEqual(
  actual: unknown,
  expected: unknown,
  subject: string,
): void {
  try {
    assert.deepEqual(actual, expected);
  } catch (error) {
    throw new Error(
      `${subject} differs from the server\n${(error as Error).message}`,
      { cause: error },
    );
  }
}

function maskInstants(row: AnyRow | undefined): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(row ?? {}).map(([name, value]) => [
      name,
      INSTANT_FIELD.test(name) ? value !== null : value,
    ]),
  );
}
