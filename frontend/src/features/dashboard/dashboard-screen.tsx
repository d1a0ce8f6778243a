import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { BalanceSummary } from '@/household/balance-summary';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useAnnouncements } from '@/household/use-announcements';
import { useHome } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { AccessWarning } from './access-warning';
import { DueChores } from './due-chores';
import { EventTile } from './event-tile';
import { GettingStarted } from './getting-started';
import { HomeSwitcher } from './home-switcher';
import { LatestAnnouncement } from './latest-announcement';
import { ShoppingTile } from './shopping-tile';
import { TilePair } from './tile';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const home = useHome();
  const { refreshHome } = useRefresh();
  const { announcements, unread } = useAnnouncements();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const [latestAnnouncement] = announcements;
  const hasUnread = unread.length > 0;

  return (
    <Screen
      title={home.name}
      titleAction={{
        label: t('homes.open', { homeName: home.name }),
        onPress: () => setIsSwitcherVisible(true),
      }}
      leading={{
        icon: 'bullhorn-outline',
        label: hasUnread
          ? t('announcementsUnread', { count: unread.length })
          : t('announcements'),
        hasDot: hasUnread,
        onPress: () => navigation.navigate('Announcements'),
      }}
      actions={[
        {
          icon: 'cog-outline',
          label: t('settings'),
          onPress: () => navigation.navigate('HomeSettings'),
        },
      ]}
    >
      <HomeContent hasSummary>
        <ScrollBody onRefresh={refreshHome}>
          <HomeStatus />
          <AccessWarning />
          <BalanceSummary hasAction />
          <GettingStarted />
          <DueChores />
          <TilePair>
            <ShoppingTile />
            <EventTile />
          </TilePair>
          <LatestAnnouncement
            announcement={latestAnnouncement}
            isUnread={hasUnread && unread[0] === latestAnnouncement}
          />
        </ScrollBody>
      </HomeContent>
      <HomeSwitcher
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </Screen>
  );
}
