import { setImmediate } from 'node:timers/promises';

import type { CancelTimer, Clock } from '@/api/clock';

const EVENT_LOOP_TURN_COUNT = 10;

interface Timer {
  dueTime: number;
  callback: () => void;
}

/** Lets every operation that waits only for in-memory fakes finish. */
export async function flushTasks(): Promise<void> {
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn++) await setImmediate();
}

/** A clock that moves only when a test moves it. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(public time: number) {}

  getTime(): number {
    return this.time;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order, and the tasks that each one starts. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    for (;;) {
      await flushTasks();
      const [timer] = [...this.timers].sort(
        (left, right) => left.dueTime - right.dueTime,
      );
      if (!timer || timer.dueTime > endTime) break;
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueTime);
      timer.callback();
    }
    this.time = endTime;
  }
}
