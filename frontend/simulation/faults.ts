import type { Random } from './random';

/** The probability of each fault at one opportunity: a request or a socket message. */
const PROBABILITIES = {
  droppedRequest: 0.06,
  droppedResponse: 0.08,
  timedOutResponse: 0.005,
  repeatedRequest: 0.08,
  droppedMessage: 0.1,
  repeatedMessage: 0.05,
  cutSocket: 0.03,
};

type NetworkFault = keyof typeof PROBABILITIES;

/** Counts named events for the report. */
export class EventCounts {
  private readonly counts = new Map<string, number>();

  incrementCount(name: string): void {
    this.counts.set(name, this.getCount(name) + 1);
  }

  getCount(name: string): number {
    return this.counts.get(name) ?? 0;
  }

  formatCounts(): string {
    return [...this.counts]
      .sort(([left], [right]) => left.localeCompare(right))
      .map(([name, count]) => `${String(count).padStart(8)}  ${name}`)
      .join('\n');
  }
}

export class FaultInjector {
  isEnabled = false;

  constructor(
    readonly random: Random,
    readonly counts: EventCounts,
  ) {}

  shouldInject(fault: NetworkFault): boolean {
    const isInjected =
      this.isEnabled && this.random.getBoolean(PROBABILITIES[fault]);
    if (isInjected) this.counts.incrementCount(`fault ${fault}`);
    return isInjected;
  }
}
