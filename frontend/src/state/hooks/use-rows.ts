import { useHomeStore } from '../contexts';
import {
  findRow,
  listLiveRows,
  type Collection,
  type Rows,
  type Table,
} from '../rows/table';
import type { HomeSnapshot } from '../sync/home-store';
import type { RowStatus } from '../writes/queue-summary';
import { getRowKey } from '../writes/write-definition';
import { useSelector } from './use-observable';

type RowReader = <C extends Collection>(
  collection: C,
  id: string,
) => Rows[C] | undefined;

type RowsReader = <C extends Collection>(collection: C) => readonly Rows[C][];

/** Returns the rows that are not deleted, in no particular order. */
export function useRows<C extends Collection>(
  collection: C,
): readonly Rows[C][] {
  return listLiveRows(useTable(collection));
}

export function useRowsWithDeleted<C extends Collection>(
  collection: C,
): readonly Rows[C][] {
  return useTable(collection).rows;
}

/** Returns the row, also if it is deleted. */
export function useRow<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): Rows[C] | undefined {
  return useSelector(useHomeStore().snapshot, (snapshot) =>
    id ? findRow(getTable(snapshot, collection), id) : undefined,
  );
}

export function useRowStatus(collection: Collection, id: string): RowStatus {
  const rowKey = getRowKey({ collection, id });
  return useSelector(
    useHomeStore().snapshot,
    ({ queue }) => queue.rowStatuses.get(rowKey) ?? 'synced',
  );
}

/** Returns a function for event handlers that reads the current row without subscribing to it. */
export function useRowReader(): RowReader {
  const { snapshot } = useHomeStore();
  return (collection, id) => findRow(getTable(snapshot.get(), collection), id);
}

/** Like `useRowReader`, for the rows that `useRows` returns. */
export function useRowsReader(): RowsReader {
  const { snapshot } = useHomeStore();
  return (collection) => listLiveRows(getTable(snapshot.get(), collection));
}

function useTable<C extends Collection>(collection: C): Table<Rows[C]> {
  return useSelector(useHomeStore().snapshot, (snapshot) =>
    getTable(snapshot, collection),
  );
}

function getTable<C extends Collection>(
  snapshot: HomeSnapshot,
  collection: C,
): Table<Rows[C]> {
  return snapshot.tables[collection];
}
