import type { Home } from '@/api/types';

import type { ConfirmedHome } from './confirmed-home';
import {
  findRow,
  type AnyRow,
  type Collection,
  type Rows,
  type Table,
} from './table';

/** Collects the changes of queued writes on top of a confirmed home, without copying its tables. */
export class HomeDraft {
  home: Home;
  private readonly changes = new Map<Collection, Map<string, AnyRow>>();

  constructor(private readonly confirmed: ConfirmedHome) {
    this.home = confirmed.home;
  }

  isCurrentMember(userId: string): boolean {
    return this.confirmed.members.some(
      (member) => member.userId === userId && member.leftAt === null,
    );
  }

  /** Returns the row, also if it is deleted. */
  findRow<C extends Collection>(
    collection: C,
    id: string,
  ): Rows[C] | undefined {
    return (
      this.getChangedRows(collection).get(id) ??
      findRow(this.getTable(collection), id)
    );
  }

  /** Returns the rows that match `predicate` and are not deleted. */
  filterRows<C extends Collection>(
    collection: C,
    predicate: (row: Rows[C]) => boolean,
  ): Rows[C][] {
    const changedRows = this.getChangedRows(collection);
    return [
      ...this.getTable(collection).rows.filter(
        (row) => predicate(row) && !changedRows.has(row.id),
      ),
      ...[...changedRows.values()].filter(predicate),
    ].filter((row) => row.deletedAt === null);
  }

  setRow<C extends Collection>(collection: C, row: Rows[C]): void {
    this.getChangedRows(collection).set(row.id, row);
  }

  /** Adds `row` unless its id exists, and returns whether it did. */
  insertRow<C extends Collection>(collection: C, row: Rows[C]): boolean {
    if (this.findRow(collection, row.id)) return false;
    this.setRow(collection, row);
    return true;
  }

  /** Merges the fields that `getFields` returns into a row. A delete wins over an edit. */
  updateRow<C extends Collection>(
    collection: C,
    id: string,
    getFields: (row: Rows[C]) => Partial<Rows[C]>,
  ): void {
    const row = this.findRow(collection, id);
    if (row?.deletedAt === null) {
      this.setRow(collection, { ...row, ...getFields(row) });
    }
  }

  listChangedRows(collection: Collection): AnyRow[] {
    return [...this.getChangedRows(collection).values()];
  }

  private getChangedRows<C extends Collection>(
    collection: C,
  ): Map<string, Rows[C]> {
    const changedRows = this.changes.get(collection) ?? new Map();
    this.changes.set(collection, changedRows);
    return changedRows as Map<string, Rows[C]>;
  }

  private getTable<C extends Collection>(collection: C): Table<Rows[C]> {
    return this.confirmed.tables[collection];
  }
}
