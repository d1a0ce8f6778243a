import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { CancelTimer, Clock } from '@/api/clock';
import { toPlainDate, type PlainDate } from '@/domain/dates';

import { Observable } from '../observable';

/** The device's date, which rolls over at midnight. */
export class CurrentDate extends Observable<PlainDate> {
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {
    super(toPlainDate(new Date(clock.getTime())));
  }

  /** Call it again on foreground, since timers do not run while the app is suspended. */
  startTimer(): void {
    this.stopTimer();
    const now = new Date(this.clock.getTime());
    const midnight = startOfDay(addDays(now, 1));
    this.cancelTimer = this.clock.setTimer(
      () => this.startTimer(),
      midnight.getTime() - now.getTime(),
    );
    this.set(toPlainDate(now));
  }

  stopTimer(): void {
    this.cancelTimer?.();
  }
}
