import { ApiError } from '@/api/api-error';
import type { ChangeSet } from '@/api/types';

import type { UserContext } from '../dependencies';
import { includesChangeSet } from '../rows/confirmed-home';
import { runInBackground } from '../state-error';
import type { QueueEntry } from '../writes/queue-entry';
import { confirmEntry, rejectEntry } from '../writes/queue-transitions';
import { sendWrite } from '../writes/write-definitions';
import type { HomeReplica } from './home-replica';
import { RetryingTask } from './retrying-task';
import type { WriteQueue } from './write-queue';

/** Sends the queued writes of one home in order, with one request in flight. */
export class WriteSender {
  readonly task: RetryingTask;

  constructor(
    private readonly context: UserContext,
    private readonly homeId: string,
    private readonly queue: WriteQueue,
    private readonly replica: HomeReplica,
  ) {
    this.task = new RetryingTask(context, () => this.sendNext());
  }

  private async sendNext(): Promise<boolean> {
    const entry = this.queue.findNextEntry();
    if (!entry) return false;

    const result = await this.sendEntry(entry);
    if (result instanceof ApiError) {
      this.runInBackground(
        this.queue.updateEntries((entries) =>
          rejectEntry(entries, entry, result),
        ),
      );
      // A refusal suggests stale rows or access, and a sync detects removal from the home.
      this.runInBackground(this.replica.syncRows());
      return true;
    }

    // With no `await` between the new rows and the dequeue, React renders both in one pass.
    if (!this.replica.tryApplyChangeSet(result)) await this.replica.syncRows();
    // The result is missing only if the epoch has changed since, and then the write is sent again.
    if (includesChangeSet(this.replica.confirmed, result)) {
      this.runInBackground(
        this.queue.updateEntries((entries) => confirmEntry(entries, entry)),
      );
    }
    return true;
  }

  /** Returns a refusal, and throws a failure that keeps the write in the queue. */
  private async sendEntry({
    write,
    idempotencyKey,
    createdAt,
  }: QueueEntry): Promise<ChangeSet | ApiError> {
    const { homeId } = this;
    try {
      return await this.context.api.sendRequest((client) =>
        sendWrite(write, { client, homeId, idempotencyKey, createdAt }),
      );
    } catch (error) {
      const isRejection =
        error instanceof ApiError &&
        !error.isRetryable &&
        error.code !== 'unauthenticated';
      if (isRejection) return error;
      throw error;
    }
  }

  private runInBackground(task: Promise<void>): void {
    runInBackground(task, this.context.crashReporter);
  }
}
