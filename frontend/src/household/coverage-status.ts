import type { Home } from '@/api/types';

export type CoverageStatus =
  /** The plan type is Housemate. */
  | { kind: 'personal' }
  /** The plan type is Whole Home, and there is no payer. */
  | { kind: 'uncovered' }
  | { kind: 'covered' | 'lapsed'; payerId: string; expiresAt: string };

export function getCoverageStatus(
  { planType, coveredByUserId }: Pick<Home, 'planType' | 'coveredByUserId'>,
  coverageExpiresAt: string | null,
  now: Date,
): CoverageStatus {
  if (planType === 'housemate') return { kind: 'personal' };
  if (coveredByUserId === null || coverageExpiresAt === null) {
    return { kind: 'uncovered' };
  }
  return {
    kind: now < new Date(coverageExpiresAt) ? 'covered' : 'lapsed',
    payerId: coveredByUserId,
    expiresAt: coverageExpiresAt,
  };
}
