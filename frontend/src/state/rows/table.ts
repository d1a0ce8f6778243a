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
  readonly indexById: ReadonlyMap<string, number>;
}

export type Tables = { readonly [C in Collection]: Table<Rows[C]> };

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
  return {
    rows,
    indexById: new Map(rows.map((row, index) => [row.id, index])),
  };
}

export function findRow<Row>(table: Table<Row>, id: string): Row | undefined {
  const index = table.indexById.get(id);
  return index === undefined ? undefined : table.rows[index];
}

/** Returns `table` with `changedRows` replaced or appended, or `table` itself if none differs. */
export function upsertRows<Row extends AnyRow>(
  table: Table<Row>,
  changedRows: Iterable<Row>,
): Table<Row> {
  let rows: Row[] | undefined;
  let indexById: Map<string, number> | undefined;
  for (const row of changedRows) {
    const index = (indexById ?? table.indexById).get(row.id);
    if (index === undefined) {
      rows ??= table.rows.slice();
      indexById ??= new Map(table.indexById);
      indexById.set(row.id, rows.push(row) - 1);
    } else if (!isDeepEqual((rows ?? table.rows)[index], row)) {
      rows ??= table.rows.slice();
      rows[index] = row;
    }
  }
  return rows ? { rows, indexById: indexById ?? table.indexById } : table;
}

/** Compares rows by identity. */
export function hasSameRows(
  left: readonly AnyRow[],
  right: readonly AnyRow[],
): boolean {
  return (
    left === right ||
    (left.length === right.length &&
      left.every((row, index) => row === right[index]))
  );
}
