import { replaceEqualDeep } from '@tanstack/react-query';

import type { ApiErrorCode } from '@/api/api-error';

import {
  findRow,
  type AnyRow,
  type Collection,
  type Tables,
} from '../rows/table';
import type { QueueEntry } from './queue-entry';
import type { Write } from './write';
import { getRowKey } from './write-definition';
import { getWriteRows } from './write-definitions';

export type RowStatus = 'synced' | 'pending' | 'rejected';

export interface RejectedWrite {
  id: number;
  write: Write;
  /** Null for a change to the home itself. */
  collection: Collection | null;
  /** The row's title, name or text. Null for a row without one, such as a settlement. */
  title: string | null;
  code: ApiErrorCode;
  field: string | null;
  createdAt: string;
  /** The number of later writes that are retried or discarded together with this one. */
  dependentCount: number;
}

export interface QueueSummary {
  /** Keyed by `getRowKey`. A synced row is absent. */
  rowStatuses: ReadonlyMap<string, RowStatus>;
  /** Queued writes and photos that wait for upload. */
  pendingCount: number;
  rejectedWrites: readonly RejectedWrite[];
}

export function summarizeQueue(
  entries: readonly QueueEntry[],
  tables: Tables,
  previous?: QueueSummary,
): QueueSummary {
  const rowStatuses = new Map<string, RowStatus>();
  for (const { stage, write } of entries) {
    if (stage === 'uploading') continue;
    for (const rowKey of getWriteRows(write).map(getRowKey)) {
      if (rowStatuses.get(rowKey) !== 'rejected') {
        rowStatuses.set(rowKey, stage === 'queued' ? 'pending' : 'rejected');
      }
    }
  }
  const rejectedEntries = entries.filter((entry) => entry.stage === 'rejected');
  return {
    rowStatuses,
    pendingCount: entries.length - rejectedEntries.length,
    rejectedWrites: replaceEqualDeep(
      previous?.rejectedWrites,
      groupRejectedEntries(rejectedEntries, tables),
    ),
  };
}

/** Returns one item per refusal. The first entry of a group is the one that was refused. */
function groupRejectedEntries(
  entries: readonly QueueEntry[],
  tables: Tables,
): RejectedWrite[] {
  const groups = new Map<number, RejectedWrite>();
  for (const { write, rejection, createdAt } of entries) {
    if (!rejection) continue;
    const group = groups.get(rejection.causeSequence);
    if (group) {
      group.dependentCount += 1;
      continue;
    }
    const [reference] = getWriteRows(write);
    const row =
      reference && findRow<AnyRow>(tables[reference.collection], reference.id);
    groups.set(rejection.causeSequence, {
      id: rejection.causeSequence,
      write,
      collection: reference?.collection ?? null,
      title: getTitle({ ...row, ...('body' in write && write.body) }),
      code: rejection.code,
      field: rejection.field,
      createdAt,
      dependentCount: 0,
    });
  }
  return [...groups.values()];
}

function getTitle(fields: Record<string, unknown>): string | null {
  const title = fields.title ?? fields.name ?? fields.body;
  return typeof title === 'string' ? title : null;
}
