import { replaceEqualDeep } from '@tanstack/react-query';

import {
  adjustBalances,
  calculateBalances,
  createZeroBalance,
  type Balance,
  type Ledger,
} from '@/domain/balances';
import { listChangedIndexes } from '@/domain/changed-indexes';
import { simplifyDebts, type Debt } from '@/domain/debts';

import type { HomeMembers } from './home-members';
import type { Tables } from './table';

export interface HomeBalances {
  /** One balance per current or former member, in join order. */
  all: readonly Balance[];
  mine: Balance;
  /** The simplified payments that clear every balance. */
  debts: readonly Debt[];
}

export function createHomeBalances(
  members: HomeMembers,
  tables: Tables,
): HomeBalances {
  const all = calculateBalances(
    members.all.map((member) => member.userId),
    tables.expenses.rows,
    tables.settlements.rows,
  );
  return summarizeBalances(all, members.myId);
}

/** Returns the balances of `tables` from those of `previousTables`, adding up only the changed rows. */
export function updateHomeBalances(
  previous: HomeBalances,
  previousTables: Tables,
  tables: Tables,
): HomeBalances {
  const expenseIndexes = listChangedIndexes(
    previousTables.expenses.rows,
    tables.expenses.rows,
  );
  const settlementIndexes = listChangedIndexes(
    previousTables.settlements.rows,
    tables.settlements.rows,
  );
  if (expenseIndexes.length + settlementIndexes.length === 0) return previous;

  function pickChangedRows({ expenses, settlements }: Tables): Ledger {
    return {
      expenses: expenseIndexes.flatMap((index) => expenses.rows[index] ?? []),
      settlements: settlementIndexes.flatMap(
        (index) => settlements.rows[index] ?? [],
      ),
    };
  }
  const all = adjustBalances(previous.all, {
    removed: pickChangedRows(previousTables),
    added: pickChangedRows(tables),
  });
  return replaceEqualDeep(
    previous,
    summarizeBalances(all, previous.mine.userId),
  );
}

function summarizeBalances(
  all: readonly Balance[],
  myId: string,
): HomeBalances {
  return {
    all,
    mine:
      all.find((balance) => balance.userId === myId) ?? createZeroBalance(myId),
    debts: simplifyDebts(all),
  };
}
