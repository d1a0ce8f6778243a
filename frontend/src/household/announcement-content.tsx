import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Announcement } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import { MemberAvatar } from './member-avatar';
import { RowStatus } from './row-status';
import { useShortMemberName } from './use-short-member-name';
import { useTimeAgo } from './use-time-ago';

type AnnouncementContentProps = {
  announcement: Announcement;
  isUnread: boolean;
  /** Truncates the body. */
  maxLineCount?: number;
  /** A control at the end of the header. */
  trailing?: ReactNode;
};

/** The author, time and text of an announcement, for use inside a `Card`. */
export function AnnouncementContent({
  announcement,
  isUnread,
  maxLineCount,
  trailing,
}: AnnouncementContentProps): ReactElement {
  const { t } = useTranslation('announcements');
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const getMemberName = useShortMemberName();
  const { id, authorId, body, pinned, createdAt, editedAt } = announcement;
  const time = useTimeAgo(createdAt);

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        {!isLargeText && <MemberAvatar userId={authorId} size="small" />}
        <View style={styles.byline}>
          <AppText variant="row" numberOfLines={1} style={styles.author}>
            {getMemberName(authorId)}
          </AppText>
          <AppText variant="caption">
            {editedAt === null ? time : t('edited', { time })}
          </AppText>
        </View>
        {isUnread && <Badge label={t('new')} />}
        {pinned && (
          <Icon
            name="pin"
            size={18}
            color={colors.primary}
            label={t('pinned')}
          />
        )}
        {trailing}
      </View>
      <AppText numberOfLines={maxLineCount}>{body}</AppText>
      <RowStatus collection="announcements" id={id} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  author: { flexShrink: 1 },
}));
