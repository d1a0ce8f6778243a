import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Announcement } from '@/api/types';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { AnnouncementContent } from '@/household/announcement-content';
import { createStylesHook } from '@/theme/create-styles-hook';

type AnnouncementCardProps = {
  announcement: Announcement;
  isUnread: boolean;
  /** Outlines the post that a notification opened. */
  isHighlighted: boolean;
  onOpenMenu: (announcementId: string) => void;
};

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
  isUnread,
  isHighlighted,
  onOpenMenu,
}: AnnouncementCardProps): ReactElement {
  const { t } = useTranslation('announcements');
  const styles = useStyles();

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <AnnouncementContent
        announcement={announcement}
        isUnread={isUnread}
        trailing={
          <View style={styles.menuButton}>
            <IconButton
              icon="dots-vertical"
              color="onSurfaceVariant"
              label={t('menu.open')}
              onPress={() => onOpenMenu(announcement.id)}
            />
          </View>
        }
      />
    </Card>
  );
});

const BORDER_WIDTH = 2;

const useStyles = createStylesHook(({ colors, spacing }) => ({
  card: {
    marginBottom: spacing.md,
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary },
  // The negative margins cancel the part of the touch target that extends past the icon.
  menuButton: { margin: -spacing.md, marginLeft: -spacing.sm },
}));
