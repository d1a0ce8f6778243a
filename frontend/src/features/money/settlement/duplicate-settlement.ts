import type { Settlement } from '@/api/types';
import type { Debt } from '@/domain/debts';

import { isParty } from './parties';

const DUPLICATE_WINDOW_MS = 48 * 60 * 60 * 1000;

/** Finds a settlement of the last 48 hours with the same amount and pair, in either direction. */
export function findDuplicateSettlement(
  settlements: readonly Settlement[],
  payment: Debt,
  nowMs: number,
): Settlement | undefined {
  return settlements.find(
    (settlement) =>
      settlement.deletedAt === null &&
      settlement.amountMinor === payment.amountMinor &&
      isParty(settlement, payment.fromUserId) &&
      isParty(settlement, payment.toUserId) &&
      nowMs - Date.parse(settlement.at) <= DUPLICATE_WINDOW_MS,
  );
}
