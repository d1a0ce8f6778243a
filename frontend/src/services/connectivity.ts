import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /**
   * Calls `listener` with the current state, and again on each change. An
   * unknown state counts as online.
   */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` each time the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
}
