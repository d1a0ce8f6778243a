import { replaceEqualDeep } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import type { Access, EntitlementKind } from '@/api/types';

const CLOCK_OFFSET_TOLERANCE_MS = 2000;

export interface StoredAccess extends Omit<Access, 'checkedAt'> {
  /** The server's verdict at the last sync. */
  isExpired: boolean;
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
}

export interface AccessStatus {
  isReadOnly: boolean;
  /** This and the following fields are null until the home's first sync. */
  source: EntitlementKind | null;
  expiresAt: string | null;
  /** Days until `expiresAt` on the server's clock, rounded up; 0 once it has passed. */
  daysLeft: number | null;
  /** The end of the covering member's Whole Home membership; also null without coverage. */
  coverageExpiresAt: string | null;
  /** Whether a subscription will extend the access. */
  willRenew: boolean;
}

/** Returns `previous` if only latency moved the offset, so that an idle sync stores nothing. */
export function toStoredAccess(
  { checkedAt, ...access }: Access,
  deviceTime: number,
  previous: StoredAccess | null,
): StoredAccess {
  const serverTime = Date.parse(checkedAt);
  const offsetMs = serverTime - deviceTime;
  const keepsOffset =
    previous !== null &&
    Math.abs(previous.clockOffsetMs - offsetMs) < CLOCK_OFFSET_TOLERANCE_MS;
  return replaceEqualDeep(previous, {
    ...access,
    isExpired: serverTime >= Date.parse(access.expiresAt),
    clockOffsetMs: keepsOffset ? previous.clockOffsetMs : offsetMs,
  });
}

export function hasAccessEnded(
  access: StoredAccess | null,
  serverTime: number,
): boolean {
  return (
    access !== null &&
    (access.isExpired || serverTime >= Date.parse(access.expiresAt))
  );
}

export function createAccessStatus(
  access: StoredAccess | null,
  isReadOnly: boolean,
  serverTime: number,
): AccessStatus {
  return {
    isReadOnly,
    source: access?.source ?? null,
    expiresAt: access?.expiresAt ?? null,
    daysLeft: access && countDaysLeft(access, serverTime),
    coverageExpiresAt: access?.coverageExpiresAt ?? null,
    willRenew: access?.willRenew ?? false,
  };
}

function countDaysLeft(access: StoredAccess, serverTime: number): number {
  if (hasAccessEnded(access, serverTime)) return 0;
  // Without the tolerance, a 14-day trial could show 15 days in its first seconds.
  const remainingMs =
    Date.parse(access.expiresAt) - serverTime - CLOCK_OFFSET_TOLERANCE_MS;
  return Math.max(1, Math.ceil(remainingMs / millisecondsInDay));
}
