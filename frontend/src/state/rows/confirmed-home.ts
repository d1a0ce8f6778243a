import { replaceEqualDeep } from '@tanstack/react-query';

import type { ChangeSet, Home, Member } from '@/api/types';
import { compareJoinOrder } from '@/domain/join-order';

import type { StoredAccess } from './access';
import {
  compactTable,
  createTable,
  createTables,
  upsertRows,
  type AnyRow,
  type Tables,
} from './table';

/** A home exactly as the server had it at `version`. */
export interface ConfirmedHome {
  /** Null until the first sync has finished. */
  epoch: string | null;
  version: number;
  access: StoredAccess | null;
  home: Home;
  /** In join order, former members included. */
  members: readonly Member[];
  tables: Tables;
}

export function createEmptyHome(home: Home): ConfirmedHome {
  return {
    epoch: null,
    version: 0,
    access: null,
    home,
    members: [],
    tables: createTables(() => createTable([])),
  };
}

export function includesChangeSet(
  confirmed: ConfirmedHome,
  changeSet: ChangeSet,
): boolean {
  return (
    changeSet.epoch === confirmed.epoch &&
    changeSet.toVersion <= confirmed.version
  );
}

/** Whether `changeSet` starts at the cursor of `confirmed`. */
export function canApplyChangeSet(
  confirmed: ConfirmedHome,
  changeSet: ChangeSet,
): boolean {
  return (
    changeSet.epoch === confirmed.epoch &&
    changeSet.fromVersion === confirmed.version
  );
}

/** Every part that `changeSet` leaves equal keeps its identity. */
export function applyChangeSet(
  confirmed: ConfirmedHome,
  changeSet: ChangeSet,
): ConfirmedHome {
  if (includesChangeSet(confirmed, changeSet)) return confirmed;
  return {
    epoch: changeSet.epoch,
    version: changeSet.toVersion,
    access: confirmed.access,
    home: replaceEqualDeep(confirmed.home, changeSet.home ?? confirmed.home),
    members: mergeMembers(confirmed.members, changeSet.members ?? []),
    tables: createTables((collection) =>
      compactTable(
        upsertRows<AnyRow>(
          confirmed.tables[collection],
          changeSet[collection] ?? [],
        ),
      ),
    ),
  };
}

function mergeMembers(
  members: readonly Member[],
  changedMembers: readonly Member[],
): readonly Member[] {
  if (changedMembers.length === 0) return members;
  const membersById = new Map(
    [...members, ...changedMembers].map((member) => [member.userId, member]),
  );
  return replaceEqualDeep(
    members,
    [...membersById.values()].sort(compareJoinOrder),
  );
}
