import fc from 'fast-check';

import {
  ANA,
  BEN,
  buildExpense,
  buildMembers,
  buildSettlement,
  NOW,
} from '../../../test/state/builders';
import { createHomeBalances, updateHomeBalances } from './home-balances';
import { createHomeMembers } from './home-members';
import { createTable, createTables, type Tables } from './table';

const MEMBERS = createHomeMembers(buildMembers(), ANA);
const EMPTY_TABLES = createTables(() => createTable([]));
const GROCERIES = buildExpense();

it('updates to the result of a full calculation', () => {
  const expense = fc.constantFrom(
    GROCERIES,
    buildExpense({ amountMinor: 200, payerId: BEN }),
    buildExpense({ deletedAt: NOW }),
  );
  const settlement = fc.constantFrom(
    buildSettlement(),
    buildSettlement({ deletedAt: NOW }),
  );
  const tables = fc
    .tuple(fc.array(expense), fc.array(settlement))
    .map(([expenses, settlements]): Tables => ({
      ...EMPTY_TABLES,
      expenses: createTable(expenses),
      settlements: createTable(settlements),
    }));

  fc.assert(
    fc.property(tables, tables, (before, after) => {
      const previous = createHomeBalances(MEMBERS, before);

      expect(updateHomeBalances(previous, before, after)).toEqual(
        createHomeBalances(MEMBERS, after),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('keeps its identity when an edit changes no amount', () => {
  const before = { ...EMPTY_TABLES, expenses: createTable([GROCERIES]) };
  const after = {
    ...EMPTY_TABLES,
    expenses: createTable([{ ...GROCERIES, title: 'Market' }]),
  };
  const previous = createHomeBalances(MEMBERS, before);

  expect(updateHomeBalances(previous, before, after)).toBe(previous);
});
