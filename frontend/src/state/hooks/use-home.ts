import type { Home } from '@/api/types';

import { useHomeStore } from '../contexts';
import type { AccessStatus } from '../rows/access';
import type { HomeBalances } from '../rows/home-balances';
import type { HomeMembers } from '../rows/home-members';
import { useObservable, useSelector } from './use-observable';

export function useHome(): Home {
  return useSelector(useHomeStore().snapshot, ({ home }) => home);
}

export function useMembers(): HomeMembers {
  return useSelector(useHomeStore().snapshot, ({ members }) => members);
}

export function useBalances(): HomeBalances {
  return useSelector(useHomeStore().snapshot, ({ balances }) => balances);
}

export function useAccess(): AccessStatus {
  return useObservable(useHomeStore().replica.access);
}
