import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement, EntitlementKind, Membership } from '@/api/types';

export const SUBSCRIPTION_KINDS = ['housemate', 'wholeHome'] as const;

export interface AccessSummary {
  source: EntitlementKind;
  expiresAt: string;
  /** 0 once access has ended. */
  daysLeft: number;
}

/** Returns the entitlement of one of `kinds` that ends last, even if it has expired. */
export function findLatestEntitlement(
  { entitlements }: Membership,
  kinds: readonly EntitlementKind[],
): Entitlement | undefined {
  return entitlements
    .filter(({ kind }) => kinds.includes(kind))
    .reduce<Entitlement | undefined>(
      (latest, entitlement) =>
        latest && new Date(latest.expiresAt) >= new Date(entitlement.expiresAt)
          ? latest
          : entitlement,
      undefined,
    );
}

/** Returns the days until `expiresAt` on the server's clock, rounded up, or 0 after it. */
export function countDaysLeft(
  { checkedAt }: Membership,
  { expiresAt }: Entitlement,
): number {
  const remainingMs = Date.parse(expiresAt) - Date.parse(checkedAt);
  return Math.max(Math.ceil(remainingMs / millisecondsInDay), 0);
}

export function findActiveEntitlement(
  membership: Membership,
  kinds: readonly EntitlementKind[],
): Entitlement | undefined {
  const latest = findLatestEntitlement(membership, kinds);
  return latest && countDaysLeft(membership, latest) > 0 ? latest : undefined;
}

/** Summarizes the user's own entitlements, without any home's coverage. */
export function summarizeOwnAccess(
  membership: Membership,
): AccessSummary | undefined {
  const latest = findLatestEntitlement(membership, [
    'trial',
    'student',
    ...SUBSCRIPTION_KINDS,
  ]);
  return (
    latest && {
      source: latest.kind,
      expiresAt: latest.expiresAt,
      daysLeft: countDaysLeft(membership, latest),
    }
  );
}
