import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Announcement } from '@/api/types';
import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { useScrollProps } from '@/components/use-scroll-props';
import { HomeStatus } from '@/household/home-status';
import { PushPermissionCard } from '@/household/push-permission-card';
import { useAnnouncements } from '@/household/use-announcements';
import { useRow } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { createStylesHook } from '@/theme/create-styles-hook';

import { AnnouncementCard } from './announcement-card';
import { useUnreadIds } from './use-unread-ids';

type AnnouncementFeedProps = {
  /** The post to scroll to. It may arrive with a later sync. */
  targetId: string | undefined;
  onCompose: () => void;
  onOpenMenu: (announcementId: string) => void;
};

function movePinnedFirst(posts: readonly Announcement[]): Announcement[] {
  return [
    ...posts.filter(({ pinned }) => pinned),
    ...posts.filter(({ pinned }) => !pinned),
  ];
}

export function AnnouncementFeed({
  targetId,
  onCompose,
  onOpenMenu,
}: AnnouncementFeedProps): ReactElement {
  const { t } = useTranslation('announcements');
  const styles = useStyles();
  const { refreshHome } = useRefresh();
  const scrollProps = useScrollProps({ onRefresh: refreshHome, hasFab: true });
  const feed = useAnnouncements();
  const unreadIds = useUnreadIds(feed);
  const posts = useMemo(
    () => movePinnedFirst(feed.announcements),
    [feed.announcements],
  );
  const list = useRef<FlashListRef<Announcement>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const scrolledTargetId = useRef<string>(undefined);
  const isTargetDeleted = Boolean(useRow('announcements', targetId)?.deletedAt);

  useEffect(() => {
    if (!isLaidOut || scrolledTargetId.current === targetId) return;
    const index = posts.findIndex(({ id }) => id === targetId);
    if (index === -1) return;
    scrolledTargetId.current = targetId;
    void list.current?.scrollToIndex({ index, viewPosition: 0.1 });
  }, [isLaidOut, posts, targetId]);

  return (
    <>
      <FlashList
        {...scrollProps}
        ref={list}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AnnouncementCard
            announcement={item}
            isUnread={unreadIds.has(item.id)}
            isHighlighted={item.id === targetId}
            onOpenMenu={onOpenMenu}
          />
        )}
        onLoad={() => setIsLaidOut(true)}
        // With position maintenance, a new post would land above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <HomeStatus />
            {isTargetDeleted && <Banner message={t('targetDeleted')} />}
            <PushPermissionCard placement="feed" />
            {/* Gets the gap below the last notice, and has no height without one. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="announcements"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: 'plus',
              onPress: onCompose,
            }}
          />
        }
      />
      {posts.length > 0 && <Fab label={t('compose')} onPress={onCompose} />}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { gap: spacing.md },
}));
