import type {
  Absence,
  Announcement,
  CalendarEvent,
  Chore,
  ChoreCompletion,
  Expense,
  ExpenseSeries,
  Settlement,
  ShoppingItem,
} from '@/api/types';
import { isDeepEqual } from '@/domain/equality';

/** The row type of each collection, keyed as in a ChangeSet. */
export interface Rows {
  chores: Chore;
  choreCompletions: ChoreCompletion;
  absences: Absence;
  expenses: Expense;
  expenseSeries: ExpenseSeries;
  settlements: Settlement;
  shoppingItems: ShoppingItem;
  events: CalendarEvent;
  announcements: Announcement;
}

export type Collection = keyof Rows;
export type AnyRow = Rows[Collection];

/** Immutable. A row keeps its index for good, since a delete is a tombstone. */
export interface Table<Row> {
  readonly rows: readonly Row[];
  /** Shared between versions of the table, because copying a large map would delay every tap. */
  readonly indexById: ReadonlyMap<string, number>;
  /** The rows that were appended after `indexById` was built. */
  readonly appendedIndexById: ReadonlyMap<string, number>;
  /** The memoized result of `listLiveRows`. */
  liveRows?: readonly Row[];
}

export type Tables = { readonly [C in Collection]: Table<Rows[C]> };

const MAX_APPENDED_ROW_COUNT = 200;

export const COLLECTIONS: readonly Collection[] = [
  'chores',
  'choreCompletions',
  'absences',
  'expenses',
  'expenseSeries',
  'settlements',
  'shoppingItems',
  'events',
  'announcements',
];

/** Builds one table per collection. `getTable` must return rows of the collection it is given. */
export function createTables(
  getTable: (collection: Collection) => Table<AnyRow>,
): Tables {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, getTable(collection)]),
  ) as Tables;
}

export function createTable<Row extends AnyRow>(
  rows: readonly Row[],
): Table<Row> {
  const indexById = new Map<string, number>();
  rows.forEach((row, index) => indexById.set(row.id, index));
  return { rows, indexById, appendedIndexById: new Map() };
}

export function findRow<Row>(table: Table<Row>, id: string): Row | undefined {
  const index = table.indexById.get(id) ?? table.appendedIndexById.get(id);
  return index === undefined ? undefined : table.rows[index];
}

/** Returns the rows that are not deleted. All readers of `table` share one pass and one array. */
export function listLiveRows<Row extends AnyRow>(
  table: Table<Row>,
): readonly Row[] {
  table.liveRows ??= table.rows.filter((row) => row.deletedAt === null);
  return table.liveRows;
}

/** Returns `table` with `changedRows` replaced or appended, or `table` itself if none differs. */
export function upsertRows<Row extends AnyRow>(
  table: Table<Row>,
  changedRows: readonly Row[],
): Table<Row> {
  if (changedRows.length === 0) return table;
  let rows: Row[] | undefined;
  const appendedIndexById = new Map(table.appendedIndexById);
  for (const row of changedRows) {
    const index = table.indexById.get(row.id) ?? appendedIndexById.get(row.id);
    if (index === undefined) {
      rows ??= table.rows.slice();
      appendedIndexById.set(row.id, rows.push(row) - 1);
    } else if (!isDeepEqual((rows ?? table.rows)[index], row)) {
      rows ??= table.rows.slice();
      rows[index] = row;
    }
  }
  return rows ? { rows, indexById: table.indexById, appendedIndexById } : table;
}

/** Rebuilds the shared index once many rows have been appended. */
export function compactTable<Row extends AnyRow>(
  table: Table<Row>,
): Table<Row> {
  return table.appendedIndexById.size > MAX_APPENDED_ROW_COUNT
    ? createTable(table.rows)
    : table;
}
