import { ApiError } from '@/api/api-error';
import type { CancelTimer } from '@/api/clock';

import type { StateDependencies } from '../dependencies';
import { Observable } from '../observable';
import { runInBackground } from '../state-error';
import { getBackoffDelay } from './backoff';
import { CoalescingTask } from './coalescing-task';

/** Repeats `runStep` until it reports that no work is left, and retries a failure with backoff. */
export class RetryingTask {
  readonly hasFailed = new Observable(false);
  private readonly task = new CoalescingTask(() => this.runSteps());
  private failureCount = 0;
  private cancelRetry: CancelTimer | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: StateDependencies,
    private readonly runStep: () => Promise<boolean>,
  ) {}

  /** Runs now, without waiting for a scheduled retry, and settles with that attempt. */
  runAttempt(): Promise<void> {
    return this.task.requestRun();
  }

  startAttempt(): void {
    runInBackground(this.runAttempt(), this.dependencies.crashReporter);
  }

  /** Starts unless a retry is scheduled, which will find the new work. */
  startAttemptUnlessFailed(): void {
    if (!this.hasFailed.get()) this.startAttempt();
  }

  stopAttempts(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async runSteps(): Promise<void> {
    this.cancelRetry?.();
    try {
      let hasMoreWork = true;
      while (hasMoreWork && !this.isStopped) {
        hasMoreWork = await this.runStep();
        this.failureCount = 0;
        this.hasFailed.set(false);
      }
    } catch (error) {
      this.scheduleRetry(error instanceof ApiError ? error.retryAfterMs : 0);
      throw error;
    }
  }

  private scheduleRetry(minDelayMs: number): void {
    if (this.isStopped) return;
    const { clock, getRandom } = this.dependencies;
    const delayMs = getBackoffDelay(this.failureCount, getRandom());
    this.failureCount += 1;
    this.cancelRetry = clock.setTimer(
      () => this.startAttempt(),
      Math.max(minDelayMs, delayMs),
    );
    this.hasFailed.set(true);
  }
}
