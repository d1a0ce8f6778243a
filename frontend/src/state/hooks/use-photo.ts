import { useCallback, useMemo } from 'react';

import type { PhotoSize, ImageSource } from '@/api/api';
import type { ChoreCompletion, Expense } from '@/api/types';

import { useHomeStore } from '../contexts';
import type { UploadError } from '../sync/photo-uploader';
import { getPhotoRowId } from '../writes/photo-writes';
import { useSelector } from './use-observable';
import { useApi } from './use-session';

type PhotoStatus =
  | 'none'
  | 'ready'
  /** The photo is on this device and waits for, or is in, its upload. */
  | 'uploading'
  /** The upload from this device has failed: offer `retryUpload`. */
  | 'failed'
  /** The photo is still on another device. */
  | 'pendingElsewhere';

interface RowPhoto {
  status: PhotoStatus;
  /** The local file until the server has confirmed the photo, and the server's copy afterwards. */
  source: ImageSource | null;
  /** The cause while `status` is `failed`. */
  error: UploadError | undefined;
  retryUpload: () => void;
}

/** Returns the image source of an avatar or any other stored photo. */
export function usePhotoSource(
  ref: string | null | undefined,
  size: PhotoSize,
): ImageSource | null {
  const api = useApi();
  return useMemo(
    () => (ref ? api.getPhotoSource(ref, size) : null),
    [api, ref, size],
  );
}

/** Returns the receipt of an expense or the photo of a completion. */
export function useRowPhoto(
  row: Expense | ChoreCompletion | undefined,
  size: PhotoSize,
): RowPhoto {
  const { queue, uploader, context } = useHomeStore();
  const { ref, isPending } = getPhotoFields(row);
  const entry = useSelector(queue.entries, (entries) =>
    entries.findLast(({ write }) => getPhotoRowId(write) === row?.id),
  );
  const photoId = entry?.photoId ?? null;
  const error = useSelector(uploader.errors, (errors) =>
    entry?.stage === 'uploading' ? errors.get(photoId ?? '') : undefined,
  );

  const remoteSource = usePhotoSource(ref, size);
  const localSource = useMemo(
    () =>
      photoId === null
        ? null
        : { uri: context.photoFiles.getPhotoUri(context.userId, photoId) },
    [context, photoId],
  );
  const retryUpload = useCallback(
    () => uploader.retryUploads((id) => id === photoId),
    [uploader, photoId],
  );

  if (localSource && entry?.stage !== 'rejected') {
    return {
      status: error ? 'failed' : 'uploading',
      source: localSource,
      error,
      retryUpload,
    };
  }
  const storedStatus = remoteSource ? 'ready' : 'none';
  return {
    status: isPending ? 'pendingElsewhere' : storedStatus,
    source: remoteSource,
    error,
    retryUpload,
  };
}

function getPhotoFields(row: Expense | ChoreCompletion | undefined): {
  ref: string | null;
  isPending: boolean;
} {
  if (!row) return { ref: null, isPending: false };
  return 'receiptRef' in row
    ? { ref: row.receiptRef, isPending: row.receiptPending }
    : { ref: row.photoRef, isPending: row.photoPending };
}
