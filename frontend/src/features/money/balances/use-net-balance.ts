import { useBalances } from '@/state/hooks/use-home';

/** Returns a function that gives a member's net balance, and zero for any other id. */
export function useNetBalance(): (userId: string | null) => number {
  const { all } = useBalances();
  return (userId) =>
    all.find((balance) => balance.userId === userId)?.netMinor ?? 0;
}
