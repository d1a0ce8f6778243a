import { useMemo } from 'react';

import type { SettlementInput } from '@/api/types';

import { useHomeStore, useUserSession } from '../contexts';
import type { HomeRequest } from '../sync/home-store';
import type { PhotoWrite } from '../writes/photo-writes';
import type { RejectedWrite } from '../writes/queue-summary';
import type { Write } from '../writes/write';
import { useSelector } from './use-observable';

interface Writes {
  /** Shows the writes at once and resolves when they are stored. Rejects with `storage_full`. */
  enqueueWrites: (writes: Write | readonly Write[]) => Promise<void>;
  /** Like `enqueueWrites`, with the picked photo at `photoUri`, if any. */
  enqueueWithPhoto: (
    write: PhotoWrite,
    photoUri: string | null,
  ) => Promise<void>;
  /** Sends a request that needs a connection and applies the ChangeSet that it returns. */
  sendRequest: (send: HomeRequest) => Promise<void>;
  /** Needs a connection. Rejects with `pending_writes` until the queue is sent or discarded. */
  leaveHome: (closingSettlements?: SettlementInput[]) => Promise<void>;
  /** Drops every queued write, rejected write and waiting photo of the home. */
  discardUnsent: () => Promise<void>;
  generateId: () => string;
}

interface RejectedWrites {
  rejectedWrites: readonly RejectedWrite[];
  retryWrite: (id: number) => void;
  discardWrite: (id: number) => Promise<void>;
}

/** The result keeps its identity while the same home is selected, and never causes a render. */
export function useWrites(): Writes {
  const { homes } = useUserSession();
  const store = useHomeStore();
  return useMemo(
    () => ({
      enqueueWrites: (writes) =>
        store.enqueueWrites('type' in writes ? [writes] : writes),
      enqueueWithPhoto: (write, photoUri) =>
        photoUri === null
          ? store.enqueueWrites([write])
          : store.enqueueWithPhoto(write, photoUri),
      sendRequest: (send) => store.sendRequest(send),
      leaveHome: (settlements = []) => homes.leaveHome(store, settlements),
      discardUnsent: () => store.queue.discardEntries(() => true),
      generateId: store.context.generateId,
    }),
    [homes, store],
  );
}

export function useRejectedWrites(): RejectedWrites {
  const store = useHomeStore();
  const rejectedWrites = useSelector(
    store.snapshot,
    ({ queue }) => queue.rejectedWrites,
  );
  return useMemo(
    () => ({
      rejectedWrites,
      retryWrite: (id) => store.retryRejected(id),
      discardWrite: (id) => store.discardRejected(id),
    }),
    [rejectedWrites, store],
  );
}

/** Returns the number of the home's queued writes and waiting photos. */
export function usePendingCount(): number {
  return useSelector(
    useHomeStore().snapshot,
    ({ queue }) => queue.pendingCount,
  );
}

/** Whether a change to the home's own settings is queued. Rows have `useRowStatus`. */
export function useIsHomeUpdatePending(): boolean {
  return useSelector(useHomeStore().queue.entries, (entries) =>
    entries.some(
      ({ stage, write }) => stage === 'queued' && write.type === 'updateHome',
    ),
  );
}
