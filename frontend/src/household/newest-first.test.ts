import { createNewestFirstSorter } from './newest-first';

const NINE = { at: '2027-01-11T09:00:00Z' };
const TEN = { at: '2027-01-11T10:00:00Z' };
const ELEVEN = { at: '2027-01-11T11:00:00Z' };
const NOON = { at: '2027-01-11T12:00:00Z' };

function getInstant(row: { at: string }): string {
  return row.at;
}

function buildAscendingRows(rowCount: number): { at: string }[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    at: new Date(index * 1000).toISOString(),
  }));
}

describe('createNewestFirstSorter', () => {
  it('orders instants that differ only in their fraction digits', () => {
    const later = { at: '2027-01-11T09:00:00.5Z' };

    expect(createNewestFirstSorter(getInstant)([NINE, later])).toEqual([
      later,
      NINE,
    ]);
  });

  it.each([
    ['an appended row', [TEN, NOON, ELEVEN], [NOON, ELEVEN, TEN]],
    ['a replaced row', [TEN, NINE], [TEN, NINE]],
    ['a removed row', [NOON], [NOON]],
    ['reordered rows', [NOON, TEN], [NOON, TEN]],
  ])('stays sorted after %s', (_, rows, expected) => {
    const sortRows = createNewestFirstSorter(getInstant);
    sortRows([TEN, NOON]);

    expect(sortRows(rows)).toEqual(expected);
  });

  it('sorts a large collection', () => {
    const rows = buildAscendingRows(1000);

    expect(createNewestFirstSorter(getInstant)(rows)).toEqual(
      [...rows].reverse(),
    );
  });

  it('reads a logarithmic number of instants for one changed row', () => {
    const rows = buildAscendingRows(1000);
    const getInstantSpy = jest.fn(getInstant);
    const sortRows = createNewestFirstSorter(getInstantSpy);
    sortRows(rows);
    getInstantSpy.mockClear();

    sortRows([NOON, ...rows.slice(1)]);

    expect(getInstantSpy.mock.calls.length).toBeLessThanOrEqual(11);
  });
});
