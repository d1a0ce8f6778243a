import { replaceEqualDeep } from '@tanstack/react-query';

import type { Home, User } from '@/api/types';

import { Observable } from '../observable';
import type { ScopedStorage } from '../storage/scoped-storage';

const ACCOUNT_KEY = 'account';
const ACCOUNT_FORMAT_VERSION = 1;

export type PreferenceValue = string | number | boolean | null;

export interface RemovedHomeNotice {
  homeName: string;
  /** The number of unsent writes that were erased with the home. */
  unsentCount: number;
}

/** What an offline cold start needs before it opens a home. */
export interface Account {
  user: User;
  /** Null until the list has been loaded once. */
  homes: readonly Home[] | null;
  selectedHomeId: string | null;
  removedHomeNotices: readonly RemovedHomeNotice[];
  preferences: Readonly<Record<string, PreferenceValue>>;
}

export function createAccount(user: User): Account {
  return {
    user,
    homes: null,
    selectedHomeId: null,
    removedHomeNotices: [],
    preferences: {},
  };
}

/** Returns null if the account is missing, unreadable or of another format. */
export async function loadAccount(
  storage: ScopedStorage,
): Promise<Account | null> {
  const stored = await storage
    .readValue<{ formatVersion: number; account: Account }>(ACCOUNT_KEY)
    .catch(() => undefined);
  return stored?.formatVersion === ACCOUNT_FORMAT_VERSION
    ? stored.account
    : null;
}

export function saveAccount(
  storage: ScopedStorage,
  account: Account,
): Promise<void> {
  return storage.writeValues([
    [ACCOUNT_KEY, { formatVersion: ACCOUNT_FORMAT_VERSION, account }],
  ]);
}

/** An observable account that stores each change. */
export class AccountStore extends Observable<Account> {
  constructor(
    account: Account,
    private readonly storage: ScopedStorage,
  ) {
    super(account);
  }

  updateFields(fields: Partial<Account>): void {
    const account = replaceEqualDeep(this.get(), { ...this.get(), ...fields });
    if (account === this.get()) return;
    this.set(account);
    // On a full disk the change lasts until the app restarts, and the next update stores it too.
    saveAccount(this.storage, account).catch(() => undefined);
  }
}
