import { buildItem, NOW } from '../../../test/state/builders';
import {
  compactTable,
  createTable,
  findRow,
  listLiveRows,
  upsertRows,
} from './table';

const MILK = buildItem();
const RICE = buildItem({ name: 'Rice' });

it('leaves the original table unchanged when a row is appended', () => {
  const table = createTable([MILK]);

  upsertRows(table, [RICE]);

  expect(findRow(table, RICE.id)).toBeUndefined();
});

it('replaces an appended row at its index', () => {
  const table = upsertRows(createTable([MILK]), [RICE]);
  const urgentRice = { ...RICE, urgent: true };

  expect(upsertRows(table, [urgentRice]).rows).toEqual([MILK, urgentRice]);
});

it('returns the same table when every row is equal', () => {
  const table = createTable([MILK]);

  expect(upsertRows(table, [{ ...MILK }])).toBe(table);
});

it('finds every row after compaction', () => {
  const rows = Array.from({ length: 300 }, () => buildItem());

  const table = compactTable(upsertRows(createTable([MILK]), rows));

  expect(table.appendedIndexById.size).toBe(0);
  expect(rows.map(({ id }) => findRow(table, id))).toEqual(rows);
});

it('shares the live rows between readers', () => {
  const table = createTable([MILK, { ...RICE, deletedAt: NOW }]);

  expect(listLiveRows(table)).toBe(listLiveRows(table));
});

it('omits a row that was deleted after the live rows were read', () => {
  const table = createTable([MILK, RICE]);
  listLiveRows(table);

  const updated = upsertRows(table, [{ ...RICE, deletedAt: NOW }]);

  expect(listLiveRows(updated)).toEqual([MILK]);
});
