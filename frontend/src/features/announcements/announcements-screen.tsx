import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { HomeContent } from '@/household/home-content';
import { useWriteGuard } from '@/household/use-write-guard';
import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';

import { AnnouncementFeed } from './announcement-feed';
import { AnnouncementMenu } from './announcement-menu';

export function AnnouncementsScreen({
  navigation,
  route,
}: ScreenProps<'Announcements'>): ReactElement {
  const { t } = useTranslation('announcements');
  const guardWrite = useWriteGuard();
  const [menuAnnouncementId, setMenuAnnouncementId] = useState<string | null>(
    null,
  );
  const menuAnnouncement = useRow('announcements', menuAnnouncementId);

  return (
    <Screen title={t('title')} leading="back">
      <HomeContent>
        <AnnouncementFeed
          targetId={route.params?.announcementId}
          onCompose={() =>
            guardWrite(() => navigation.navigate('AnnouncementEditor'))
          }
          onOpenMenu={setMenuAnnouncementId}
        />
      </HomeContent>
      {menuAnnouncement?.deletedAt === null && (
        <AnnouncementMenu
          announcement={menuAnnouncement}
          onClose={() => setMenuAnnouncementId(null)}
        />
      )}
    </Screen>
  );
}
