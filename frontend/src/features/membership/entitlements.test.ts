import type { EntitlementKind, Membership } from '@/api/types';

import { findActiveEntitlement, summarizeOwnAccess } from './entitlements';

const CHECKED_AT = '2027-01-10T09:00:00Z';

function buildMembership(
  ...entitlements: [kind: EntitlementKind, expiresAt: string][]
): Membership {
  return {
    checkedAt: CHECKED_AT,
    coveredHomeId: null,
    entitlements: entitlements.map(([kind, expiresAt]) => ({
      kind,
      expiresAt,
      source: 'appStore',
      productId: null,
    })),
  };
}

describe('summarizeOwnAccess', () => {
  it('describes the entitlement that ends last', () => {
    const membership = buildMembership(
      ['trial', '2027-01-20T09:00:00Z'],
      ['student', '2028-01-10T09:00:00Z'],
      ['housemate', '2027-02-10T09:00:00Z'],
    );

    expect(summarizeOwnAccess(membership)?.source).toBe('student');
  });

  it.each([
    ['2027-01-24T09:00:00Z', 14],
    ['2027-01-10T09:00:00.5Z', 1],
    [CHECKED_AT, 0],
    ['2027-01-01T09:00:00Z', 0],
  ])('counts the days until %s as %i', (expiresAt, expectedDaysLeft) => {
    const membership = buildMembership(['trial', expiresAt]);

    expect(summarizeOwnAccess(membership)?.daysLeft).toBe(expectedDaysLeft);
  });
});

describe('findActiveEntitlement', () => {
  it('ignores an expired entitlement', () => {
    const membership = buildMembership(['housemate', CHECKED_AT]);

    expect(findActiveEntitlement(membership, ['housemate'])).toBeUndefined();
  });

  it('ignores other kinds', () => {
    const membership = buildMembership(['student', '2028-01-10T09:00:00Z']);

    expect(findActiveEntitlement(membership, ['housemate'])).toBeUndefined();
  });
});
