import { replaceEqualDeep } from '@tanstack/react-query';

import type { Home } from '@/api/types';
import { isDeepEqual } from '@/domain/equality';

import type { QueueEntry } from '../writes/queue-entry';
import { applyWrite } from '../writes/write-definitions';
import type { ConfirmedHome } from './confirmed-home';
import {
  createHomeBalances,
  updateHomeBalances,
  type HomeBalances,
} from './home-balances';
import { HomeDraft } from './home-draft';
import { createHomeMembers, type HomeMembers } from './home-members';
import {
  createTables,
  findRow,
  upsertRows,
  type AnyRow,
  type Collection,
  type Table,
  type Tables,
} from './table';

/** What screens render: the confirmed rows with the queued writes applied on top. */
export interface HomeView {
  confirmed: ConfirmedHome;
  /** What the queued writes change. */
  draft: HomeDraft;
  home: Home;
  members: HomeMembers;
  tables: Tables;
  balances: HomeBalances;
}

/** Each row, table and derived value that equals its counterpart in `previous` keeps its identity. */
export function createHomeView(
  confirmed: ConfirmedHome,
  entries: readonly QueueEntry[],
  userId: string,
  previous?: HomeView,
): HomeView {
  const draft = new HomeDraft(confirmed);
  for (const { stage, write, createdAt } of entries) {
    if (stage === 'queued') applyWrite(draft, write, { userId, createdAt });
  }

  const tables = createTables((collection) =>
    mergeTable(collection, confirmed, draft, previous),
  );
  const members =
    previous?.confirmed.members === confirmed.members
      ? previous.members
      : createHomeMembers(confirmed.members, userId);

  return {
    confirmed,
    draft,
    home: replaceEqualDeep(previous?.home, draft.home),
    members,
    tables,
    balances:
      previous?.members === members
        ? updateHomeBalances(previous.balances, previous.tables, tables)
        : replaceEqualDeep(
            previous?.balances,
            createHomeBalances(members, tables),
          ),
  };
}

function mergeTable(
  collection: Collection,
  confirmed: ConfirmedHome,
  draft: HomeDraft,
  previous: HomeView | undefined,
): Table<AnyRow> {
  const confirmedTable: Table<AnyRow> = confirmed.tables[collection];
  const changedRows = draft.listChangedRows(collection);
  if (!previous) return upsertRows(confirmedTable, changedRows);

  const previousTable: Table<AnyRow> = previous.tables[collection];
  const hasSameInputs =
    previous.confirmed.tables[collection] === confirmedTable &&
    isDeepEqual(previous.draft.listChangedRows(collection), changedRows);
  if (hasSameInputs) return previousTable;

  return upsertRows(
    confirmedTable,
    changedRows.map((row) => {
      const previousRow = findRow(previousTable, row.id);
      return previousRow && isDeepEqual(previousRow, row) ? previousRow : row;
    }),
  );
}
