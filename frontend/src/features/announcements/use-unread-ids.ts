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

  if (isFocused && unread.some(({ id }) => !unreadIds.has(id))) {
    setUnreadIds(new Set([...unreadIds, ...unread.map(({ id }) => id)]));
  }

  useEffect(() => {
    const [newestUnread] = unread;
    if (isFocused && newestUnread) markReadUpTo(newestUnread);
  }, [isFocused, markReadUpTo, unread]);

  return unreadIds;
}
