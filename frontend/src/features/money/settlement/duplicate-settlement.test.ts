import type { Settlement } from '@/api/types';

import {
  ANA,
  BEN,
  buildSettlement,
  CARA,
  NOW,
} from '../../../../test/state/builders';
import { findDuplicateSettlement } from './duplicate-settlement';

const PAYMENT = { fromUserId: BEN, toUserId: ANA, amountMinor: 1000 };
const NOW_MS = Date.parse('2027-01-03T12:00:00Z');

describe('findDuplicateSettlement', () => {
  it.each<[string, Partial<Settlement>, boolean]>([
    ['is exactly 48 hours old', {}, true],
    ['has the opposite direction', { fromUserId: ANA, toUserId: BEN }, true],
    ['is older than 48 hours', { at: '2027-01-01T11:59:59Z' }, false],
    ['has another amount', { amountMinor: 1001 }, false],
    ['has another recipient', { toUserId: CARA }, false],
    ['is deleted', { deletedAt: NOW }, false],
  ])('classifies a settlement that %s', (_case, fields, isDuplicate) => {
    const settlement = buildSettlement({
      ...PAYMENT,
      at: '2027-01-01T12:00:00Z',
      ...fields,
    });

    expect(findDuplicateSettlement([settlement], PAYMENT, NOW_MS)).toBe(
      isDuplicate ? settlement : undefined,
    );
  });
});
