import { useMemo } from 'react';

import type { Announcement } from '@/api/types';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';

import { useNewestFirst } from './use-newest-first';

export interface Announcements {
  /** Newest first. */
  announcements: readonly Announcement[];
  /** The posts of other members that this device has not shown in the feed, newest first. */
  unread: readonly Announcement[];
  /** Marks `announcement` and every older post as read. */
  markReadUpTo: (announcement: Announcement) => void;
}

function getCreatedAt(announcement: Announcement): string {
  return announcement.createdAt;
}

export function useAnnouncements(): Announcements {
  const { myId } = useMembers();
  const announcements = useNewestFirst(
    useRowsWithDeleted('announcements'),
    getCreatedAt,
  );
  // A post's own time is stored, so the device's clock plays no part.
  const [lastReadTime, setLastReadTime] = usePreference<number>(
    `announcements.lastReadTime.${useHome().id}`,
    0,
  );

  return useMemo(
    () => ({
      announcements,
      unread: announcements.filter(
        ({ authorId, createdAt }) =>
          authorId !== myId && Date.parse(createdAt) > lastReadTime,
      ),
      markReadUpTo: ({ createdAt }) => setLastReadTime(Date.parse(createdAt)),
    }),
    [announcements, lastReadTime, myId, setLastReadTime],
  );
}
