import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Announcement } from '@/api/types';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { AnnouncementContent } from '@/household/announcement-content';
import { PushPermissionCard } from '@/household/push-permission-card';

const MAX_LINE_COUNT = 4;

type LatestAnnouncementProps = {
  announcement: Announcement | undefined;
  isUnread: boolean;
};

export function LatestAnnouncement({
  announcement,
  isUnread,
}: LatestAnnouncementProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();

  function openFeed(announcementId?: string): void {
    navigation.navigate('Announcements', { announcementId });
  }

  return (
    <Section
      title={t('announcement.title')}
      action={
        announcement && { label: t('common:seeAll'), onPress: () => openFeed() }
      }
    >
      {announcement ? (
        <Card onPress={() => openFeed(announcement.id)}>
          <AnnouncementContent
            announcement={announcement}
            isUnread={isUnread}
            maxLineCount={MAX_LINE_COUNT}
          />
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="bullhorn-outline" tone="neutral" />}
            title={t('announcement.none')}
            subtitle={t('announcement.noneHint')}
            hasChevron
            onPress={() => openFeed()}
          />
        </RowGroup>
      )}
      <PushPermissionCard placement="dashboard" />
    </Section>
  );
}
