import { ApiError } from '@/api/api-error';
import { uploadPhoto } from '@/api/uploads';

import type { UserContext } from '../dependencies';
import { Observable } from '../observable';
import { runInBackground, StateError } from '../state-error';
import { attachPhoto } from '../writes/queue-transitions';
import { RetryingTask } from './retrying-task';
import type { WriteQueue } from './write-queue';

export type UploadError = ApiError | StateError;

/** Uploads the photos of confirmed records, independently of the writes behind them in the queue. */
export class PhotoUploader {
  readonly task: RetryingTask;
  /** The latest failure of each photo, by photo id. A restart attempts every photo again. */
  readonly errors = new Observable<ReadonlyMap<string, UploadError>>(new Map());

  constructor(
    private readonly context: UserContext,
    private readonly homeId: string,
    private readonly queue: WriteQueue,
  ) {
    this.task = new RetryingTask(context, () => this.uploadNext());
  }

  /** Uploads the matching failed photos again, including those that the server refused. */
  retryUploads(
    predicate: (photoId: string, error: UploadError) => boolean,
  ): void {
    const errors = [...this.errors.get()];
    const remaining = errors.filter(
      ([photoId, error]) => !predicate(photoId, error),
    );
    if (remaining.length === errors.length) return;
    this.errors.set(new Map(remaining));
    this.task.startAttempt();
  }

  private async uploadNext(): Promise<boolean> {
    const entry = this.queue.entries
      .get()
      .find(
        ({ stage, photoId }) =>
          stage === 'uploading' &&
          !isPermanentError(this.errors.get().get(photoId ?? '')),
      );
    if (!entry?.photoId) return false;

    const { photoId } = entry;
    try {
      const ref = await uploadPhoto(
        this.context.api,
        await this.readPhoto(photoId),
        this.homeId,
      );
      runInBackground(
        this.queue.updateEntries((entries) => attachPhoto(entries, entry, ref)),
        this.context.crashReporter,
      );
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof StateError))
        throw error;
      this.errors.set(new Map(this.errors.get()).set(photoId, error));
      if (!isPermanentError(error)) throw error;
    }
    return true;
  }

  private async readPhoto(photoId: string): Promise<Blob> {
    const { photoFiles, userId } = this.context;
    try {
      return await photoFiles.createFormPart(
        photoFiles.getPhotoUri(userId, photoId),
      );
    } catch (error) {
      throw new StateError(
        'photo_missing',
        `photo ${photoId} is unreadable`,
        error,
      );
    }
  }
}

function isPermanentError(error: UploadError | undefined): boolean {
  return error instanceof ApiError ? !error.isRetryable : error !== undefined;
}
