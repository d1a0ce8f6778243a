import type { ApiError } from '@/api/api-error';

import {
  createAttachWrite,
  getPhotoRowId,
  isAttachWrite,
} from './photo-writes';
import type { QueueEntry, Rejection } from './queue-entry';
import { getRowKey } from './write-definition';
import { getWriteRows } from './write-definitions';

type Entries = readonly QueueEntry[];

/** Removes `confirmed`, or starts the upload of its photo, and drops the photos that it replaces. */
export function confirmEntry(entries: Entries, confirmed: QueueEntry): Entries {
  const photoRowId = getPhotoRowId(confirmed.write);
  return entries.flatMap((entry) => {
    if (entry === confirmed) {
      const needsUpload = entry.photoId !== null && !isAttachWrite(entry.write);
      return needsUpload ? [{ ...entry, stage: 'uploading' as const }] : [];
    }
    const isReplaced =
      entry.sequence < confirmed.sequence &&
      (entry.stage === 'uploading' || isAttachWrite(entry.write)) &&
      getPhotoRowId(entry.write) === photoRowId;
    return isReplaced ? [] : [entry];
  });
}

/** Queues the write that attaches `ref`. The ref is unique, so it serves as the idempotency key. */
export function attachPhoto(
  entries: Entries,
  uploaded: QueueEntry,
  ref: string,
): Entries {
  return entries.map((entry) =>
    entry === uploaded
      ? {
          ...entry,
          stage: 'queued',
          idempotencyKey: ref,
          write: createAttachWrite(entry.write, ref),
        }
      : entry,
  );
}

/** Rejects `refused` with its dependents, or uploads its photo again if the server has lost it. */
export function rejectEntry(
  entries: Entries,
  refused: QueueEntry,
  error: ApiError,
): Entries {
  if (error.code === 'photo_not_found' && refused.photoId !== null) {
    return entries.map((entry) =>
      entry === refused ? { ...entry, stage: 'uploading' } : entry,
    );
  }

  const rejection = {
    code: error.code,
    field: error.field ?? null,
    causeSequence: refused.sequence,
  };
  const blockedRowKeys = new Set<string>();
  return entries.map((entry) => {
    const rows = getWriteRows(entry.write);
    const isDependent =
      entry.stage === 'queued' &&
      rows.some((row) => blockedRowKeys.has(getRowKey(row)));
    if (entry !== refused && !isDependent) return entry;

    // A read_only write is sent again by itself, so no later write to its rows may overtake it.
    rows
      .filter((row) => row.isCreated || error.code === 'read_only')
      .forEach((row) => blockedRowKeys.add(getRowKey(row)));
    return { ...entry, stage: 'rejected', rejection };
  });
}

/** Returns the matching rejected entries to the queue, in their original order. */
export function requeueEntries(
  entries: Entries,
  predicate: (rejection: Rejection) => boolean,
): Entries {
  return entries.map((entry) =>
    entry.rejection && predicate(entry.rejection)
      ? { ...entry, stage: 'queued', rejection: null }
      : entry,
  );
}
