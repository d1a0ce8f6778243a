import assert from 'node:assert/strict';

import type { ChangeSet } from '@/api/types';
import { COLLECTIONS, type AnyRow } from '@/state/rows/table';
import type { HomeSnapshot } from '@/state/sync/home-store';
import { getPhotoRowId } from '@/state/writes/photo-writes';
import type { QueueEntry } from '@/state/writes/queue-entry';
import { getWriteRows } from '@/state/writes/write-definitions';

import { assertEqual } from './prediction';
import type { WriteLedger } from './write-ledger';

/** The refusals that well-formed writes can meet. `conflict` would mean a repeated create. */
const EXPECTED_REFUSALS = [
  'unauthenticated',
  'read_only',
  'forbidden',
  'not_found',
  'not_latest_completion',
  'photo_required',
];

/** `serverState` is the server's response to a sync from version 0. */
export function assertEqualsServer(
  deviceName: string,
  snapshot: HomeSnapshot,
  serverState: ChangeSet,
): void {
  assertEqual(
    snapshot.confirmed.version,
    serverState.toVersion,
    `the cursor of ${deviceName}`,
  );
  assertEqual(snapshot.home, serverState.home, `the home of ${deviceName}`);
  assertEqual(
    new Set(snapshot.confirmed.members),
    new Set(serverState.members),
    `the members of ${deviceName}`,
  );
  for (const collection of COLLECTIONS) {
    assertEqual(
      sortById(snapshot.tables[collection].rows),
      sortById(serverState[collection] ?? []),
      `${collection} of ${deviceName}`,
    );
  }
}

export function assertNetsSumToZero(
  deviceName: string,
  { balances }: HomeSnapshot,
): void {
  const sum = balances.all.reduce(
    (total, balance) => total + balance.netMinor,
    0,
  );
  assert.equal(sum, 0, `the nets of ${deviceName} sum to ${sum}`);
}

export function assertNoWriteAppliedTwice(ledger: WriteLedger): void {
  for (const [key, { appliedVersions, refusalCodes }] of ledger.outcomes) {
    assert.ok(
      appliedVersions.length <= 1,
      `write ${key} was applied in versions ${appliedVersions.join(', ')}`,
    );
    const code = refusalCodes.find(
      (refusalCode) => !EXPECTED_REFUSALS.includes(refusalCode),
    );
    assert.ok(code === undefined, `write ${key} was refused with ${code}`);
  }
}

/** `rejectedEntries` are those that the devices list at the end. */
export function assertNoWriteLost(
  ledger: WriteLedger,
  rejectedEntries: readonly QueueEntry[],
): void {
  const listedKeys = new Set([
    ...ledger.discardedKeys,
    ...rejectedEntries.map((entry) => entry.idempotencyKey),
  ]);
  for (const { deviceName, idempotencyKey, write } of ledger.savedWrites) {
    assert.ok(
      ledger.outcomes.get(idempotencyKey)?.isAccepted ||
        listedKeys.has(idempotencyKey),
      `${JSON.stringify(write)} of ${deviceName} is neither applied nor listed as rejected`,
    );
  }
}

export function assertCreatedRowsExist(
  ledger: WriteLedger,
  serverState: ChangeSet,
): void {
  for (const { idempotencyKey, write } of ledger.savedWrites) {
    const [row] = getWriteRows(write);
    if (!row?.isCreated || !ledger.outcomes.get(idempotencyKey)?.isAccepted)
      continue;
    assert.ok(
      serverState[row.collection]?.some(({ id }) => id === row.id),
      `the server accepted ${JSON.stringify(write)} and has no such row`,
    );
  }
}

/** A write that was rejected and retried is exempt, since later writes pass it meanwhile. */
export function assertAppliedInOrder(ledger: WriteLedger): void {
  const lastVersions = new Map<string, number>();
  for (const { deviceName, idempotencyKey, write } of ledger.savedWrites) {
    const [version] =
      ledger.outcomes.get(idempotencyKey)?.appliedVersions ?? [];
    if (version === undefined || ledger.rejectedWrites.has(idempotencyKey))
      continue;
    assert.ok(
      version > (lastVersions.get(deviceName) ?? 0),
      `${JSON.stringify(write)} of ${deviceName} overtook an earlier write`,
    );
    lastVersions.set(deviceName, version);
  }
}

/** A photo is exempt if a write that carries it stayed rejected or was discarded. */
export function assertPhotosAttached(
  ledger: WriteLedger,
  serverState: ChangeSet,
): void {
  const exemptRowIds = new Set(
    [...ledger.rejectedWrites]
      .filter(
        ([key]) =>
          ledger.discardedKeys.has(key) ||
          !ledger.outcomes.get(key)?.isAccepted,
      )
      .map(([, write]) => getPhotoRowId(write)),
  );
  const pendingRows = [
    ...(serverState.expenses ?? []).filter((row) => row.receiptPending),
    ...(serverState.choreCompletions ?? []).filter((row) => row.photoPending),
  ].filter((row) => row.deletedAt === null && !exemptRowIds.has(row.id));
  assert.ok(
    pendingRows.length === 0,
    `rows still wait for a photo: ${JSON.stringify(pendingRows)}`,
  );
}

function sortById(rows: readonly AnyRow[]): AnyRow[] {
  return [...rows].sort((left, right) => left.id.localeCompare(right.id));
}
