import type { ChangeSet, ErrorBody } from '@/api/types';
import type { Write } from '@/state/writes/write';

interface ServerOutcome {
  isAccepted: boolean;
  /** The version of each response that changed the home. */
  appliedVersions: number[];
  refusalCodes: string[];
}

interface SavedWrite {
  deviceName: string;
  idempotencyKey: string;
  write: Write;
}

/** Records, outside the state layer, what users saved and what the server did with it. */
export class WriteLedger {
  /** The writes for which `enqueueWrites` resolved, in order. */
  readonly savedWrites: SavedWrite[] = [];
  /** The keys of rejected writes that a user discarded. */
  readonly discardedKeys = new Set<string>();
  /** The writes that a device showed as rejected at any time, by key. */
  readonly rejectedWrites = new Map<string, Write>();
  readonly outcomes = new Map<string, ServerOutcome>();

  /** Sees every response of the server, also one that never reaches its device. */
  recordResponse(idempotencyKey: string, status: number, text: string): void {
    const outcome = this.outcomes.get(idempotencyKey) ?? {
      isAccepted: false,
      appliedVersions: [],
      refusalCodes: [],
    };
    this.outcomes.set(idempotencyKey, outcome);
    if (status !== 200) {
      outcome.refusalCodes.push((JSON.parse(text) as ErrorBody).code);
      return;
    }
    const { fromVersion, toVersion } = JSON.parse(text) as ChangeSet;
    outcome.isAccepted = true;
    if (toVersion > fromVersion) outcome.appliedVersions.push(toVersion);
  }
}
