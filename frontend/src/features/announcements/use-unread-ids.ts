import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Announcements } from '@/household/use-announcements';

/** Marks the posts as read while the feed is on screen, and returns those that were unread during this visit. */
export function useUnreadIds({
  unread,
  markReadUpTo,
}: Announcements): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const [unreadIds, setUnreadIds] = useState<ReadonlySet<string>>(
    () => new Set(unread.map(({ id }) => id)),
  );

  useEffect(() => {
    const [newestUnread] = unread;
    if (!isFocused || !newestUnread) return;
    setUnreadIds((ids) => new Set([...ids, ...unread.map(({ id }) => id)]));
    markReadUpTo(newestUnread);
  }, [isFocused, markReadUpTo, unread]);

  return unreadIds;
}
