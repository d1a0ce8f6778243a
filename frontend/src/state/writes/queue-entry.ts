import type { ApiErrorCode } from '@/api/api-error';

import type { Write } from './write';

export interface Rejection {
  code: ApiErrorCode;
  field: string | null;
  /** The entry that the server refused: this one, or one that it depends on. */
  causeSequence: number;
}

export interface QueueEntry {
  /** Identifies the entry and orders the queue. */
  sequence: number;
  idempotencyKey: string;
  createdAt: string;
  write: Write;
  /**
   * An entry with a photo is `queued` with its record, then `uploading`, then `queued` again with
   * the write that attaches the ref. Each step replaces one stored value, so it is atomic.
   */
  stage: 'queued' | 'uploading' | 'rejected';
  photoId: string | null;
  rejection: Rejection | null;
}
