import { ApiError } from '@/api/api-error';
import type { CrashReporter } from '@/services/services';

type StateErrorCode =
  /** The device refused a storage write. Nothing was saved. */
  | 'storage_full'
  /** The home was left or its user signed out while the operation ran. */
  | 'storage_closed'
  /** The home has queued or rejected writes that leaving would lose. */
  | 'pending_writes'
  /** The file of a queued photo cannot be read. */
  | 'photo_missing';

/** A failure on the device. Like `ApiError`, it has a `code` that the app translates. */
export class StateError extends Error {
  override readonly name = 'StateError';

  constructor(
    readonly code: StateErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/**
 * Lets `task` finish without a caller. API and storage failures are expected and are retried by
 * their owners; any other error is a defect and is reported.
 */
export function runInBackground(
  task: Promise<unknown>,
  crashReporter: CrashReporter,
): void {
  task.catch((error: unknown) => {
    if (!(error instanceof ApiError || error instanceof StateError)) {
      crashReporter.reportError(error);
    }
  });
}
