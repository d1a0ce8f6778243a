export type CancelTimer = () => void;

export interface Clock {
  /** Returns the device's time in milliseconds since the Unix epoch. */
  getTime(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
