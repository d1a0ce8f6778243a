import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { HomeContent } from '@/household/home-content';
import { useRowMenu } from '@/household/use-row-menu';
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
  const menu = useRowMenu();
  const menuAnnouncement = useRow('announcements', menu.rowId);

  return (
    <Screen title={t('title')} leading="back">
      <HomeContent>
        <AnnouncementFeed
          targetId={route.params?.announcementId}
          onCompose={() =>
            guardWrite(() => navigation.navigate('AnnouncementEditor'))
          }
          onOpenMenu={menu.openMenu}
        />
      </HomeContent>
      {menuAnnouncement && (
        <AnnouncementMenu
          announcement={menuAnnouncement}
          isVisible={menu.isOpen && menuAnnouncement.deletedAt === null}
          onClose={menu.closeMenu}
        />
      )}
    </Screen>
  );
}
