/** Runs an asynchronous function at most once at a time. */
export class CoalescingTask {
  private current: Promise<void> | null = null;
  private next: Promise<void> | null = null;

  constructor(private readonly runTask: () => Promise<void>) {}

  get isRunning(): boolean {
    return this.current !== null || this.next !== null;
  }

  /** Settles with a run that starts after this call. Calls made during a run share the next one. */
  requestRun(): Promise<void> {
    if (this.next) return this.next;
    if (this.current) {
      const runNext = (): Promise<void> => {
        this.next = null;
        return this.requestRun();
      };
      this.next = this.current.then(runNext, runNext);
      return this.next;
    }
    this.current = Promise.resolve()
      .then(this.runTask)
      .finally(() => {
        this.current = null;
      });
    return this.current;
  }
}
