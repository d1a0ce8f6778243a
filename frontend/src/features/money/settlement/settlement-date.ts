import type { Settlement } from '@/api/types';
import { toPlainDate, type PlainDate } from '@/domain/dates';

/** Returns the date of `settlement` in the device's time zone. */
export function getSettlementDate(settlement: Settlement): PlainDate {
  return toPlainDate(new Date(settlement.at));
}
