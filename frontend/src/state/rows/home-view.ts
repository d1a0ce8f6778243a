import { replaceEqualDeep } from '@tanstack/react-query';

import type { Home } from '@/api/types';
import { isDeepEqual } from '@/domain/equality';

import type { QueueEntry } from '../writes/queue-entry';
import { applyWrite } from '../writes/write-definitions';
import type { ConfirmedHome } from './confirmed-home';
import { createHomeBalances, type HomeBalances } from './home-balances';
import { HomeDraft } from './home-draft';
import { createHomeMembers, type HomeMembers } from './home-members';
import {
  createTables,
  findRow,
  hasSameRows,
  upsertRows,
  type AnyRow,
  type Table,
  type Tables,
} from './table';

/** What screens render: the confirmed rows with the queued writes applied on top. */
export interface HomeView {
  confirmed: ConfirmedHome;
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
    mergeTable(
      confirmed.tables[collection],
      [...draft.getChangedRows(collection).values()],
      previous?.tables[collection],
    ),
  );
  const members =
    previous?.confirmed.members === confirmed.members
      ? previous.members
      : createHomeMembers(confirmed.members, userId);
  const hasSameLedger =
    previous?.members === members &&
    previous.tables.expenses === tables.expenses &&
    previous.tables.settlements === tables.settlements;

  return {
    confirmed,
    home: replaceEqualDeep(previous?.home, draft.home),
    members,
    tables,
    balances: hasSameLedger
      ? previous.balances
      : replaceEqualDeep(
          previous?.balances,
          createHomeBalances(members, tables),
        ),
  };
}

function mergeTable(
  confirmedTable: Table<AnyRow>,
  changedRows: readonly AnyRow[],
  previousTable: Table<AnyRow> | undefined,
): Table<AnyRow> {
  if (!previousTable) return upsertRows(confirmedTable, changedRows);

  const table = upsertRows(
    confirmedTable,
    changedRows.map((row) => {
      const previousRow = findRow(previousTable, row.id);
      return previousRow && isDeepEqual(previousRow, row) ? previousRow : row;
    }),
  );
  return hasSameRows(table.rows, previousTable.rows) ? previousTable : table;
}
