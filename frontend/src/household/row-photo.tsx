import type { ComponentProps, ReactElement } from 'react';

import type { ChoreCompletion, Expense } from '@/api/types';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { useRowPhoto } from '@/state/hooks/use-photo';

const THUMBNAIL_STATUSES = {
  ready: 'ready',
  uploading: 'pending',
  pendingElsewhere: 'pending',
  failed: 'failed',
} as const;

type RowPhotoProps = Pick<
  ComponentProps<typeof PhotoThumbnail>,
  'label' | 'size'
> & { row: Expense | ChoreCompletion };

/** The receipt of an expense or the photo of a completion. It renders nothing for a row without one. */
export function RowPhoto({
  row,
  label,
  size,
}: RowPhotoProps): ReactElement | null {
  const preview = useRowPhoto(row, size === 'wide' ? 'full' : 'thumbnail');
  const full = useRowPhoto(row, 'full');

  if (preview.status === 'none') {
    return null;
  }
  return (
    <PhotoThumbnail
      label={label}
      size={size}
      source={preview.source ?? undefined}
      fullSource={full.source ?? undefined}
      status={THUMBNAIL_STATUSES[preview.status]}
      onRetry={preview.retryUpload}
    />
  );
}
