import { useNavigation } from '@react-navigation/native';

import type { Chore } from '@/api/types';

import { useCompleteChore } from './use-complete-chore';
import { useWriteGuard } from './use-write-guard';

export interface ChoreRowActions {
  openChore: (chore: Chore) => void;
  /** Completes `chore` after it calls `onStart`, or opens it if it requires a photo. */
  markDone: (chore: Chore, onStart: () => void) => void;
}

/** A list calls this once for all of its `ChoreRow`s, because the hooks are slow to mount. */
export function useChoreRowActions(holdOrder: () => void): ChoreRowActions {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const completeChore = useCompleteChore();

  function openChore({ id }: Chore): void {
    navigation.navigate('ChoreDetail', { choreId: id });
  }

  function markDone(chore: Chore, onStart: () => void): void {
    guardWrite(() => {
      if (chore.photoRequired) {
        openChore(chore);
      } else {
        onStart();
        holdOrder();
        void completeChore(chore, null);
      }
    });
  }

  return { openChore, markDone };
}
