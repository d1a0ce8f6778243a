import {
  calculateBalances,
  createZeroBalance,
  type Balance,
} from '@/domain/balances';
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
  return {
    all,
    mine:
      all.find((balance) => balance.userId === members.myId) ??
      createZeroBalance(members.myId),
    debts: simplifyDebts(all),
  };
}
