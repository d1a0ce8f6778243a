import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Announcement } from '@/api/types';
import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

type AnnouncementFields = Pick<Announcement, 'body' | 'pinned'>;

export function createAnnouncementSchema(
  t: TFunction<'announcements'>,
): z.ZodType<AnnouncementFields, AnnouncementFields> {
  return z.object({
    body: z
      .string()
      .trim()
      .min(1, t('editor.bodyRequired'))
      .superRefine((body, context) => {
        const count = countCodePoints(body) - LIMITS.announcementBody;
        if (count > 0) context.addIssue(t('editor.bodyTooLong', { count }));
      }),
    pinned: z.boolean(),
  });
}
