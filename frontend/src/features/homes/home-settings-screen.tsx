import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { PendingSync } from '@/components/pending-sync';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { ConnectionNotice } from '@/household/connection-notice';
import { HomeContent } from '@/household/home-content';
import { useWriteGuard } from '@/household/use-write-guard';
import type { ScreenProps } from '@/navigation/params';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { useIsHomeUpdatePending } from '@/state/hooks/use-writes';

import { AccountSection } from './account-section';
import { InviteCard } from './invite-card';
import { MemberSection } from './member-section';
import { PlanRow } from './plan-row';
import { getTimeZoneCity } from './time-zone-city';

export function HomeSettingsScreen({
  navigation,
}: ScreenProps<'HomeSettings'>): ReactElement {
  const { t } = useTranslation('homes');
  const { name, currency, timeZone } = useHome();
  const { isAdmin } = useMembers();
  const { refreshHome } = useRefresh();
  const isUpdatePending = useIsHomeUpdatePending();
  const guardWrite = useWriteGuard();

  function openEditor(): void {
    guardWrite(() => navigation.navigate('HomeEditor'));
  }

  return (
    <Screen title={t('settings.title')} leading="back">
      <HomeContent>
        <ScrollBody onRefresh={refreshHome}>
          <ConnectionNotice message={t('settings.needsConnection')} />
          <InviteCard />
          <MemberSection />
          <Section title={t('plan.title')}>
            <RowGroup>
              <PlanRow />
            </RowGroup>
          </Section>
          <RowGroup>
            <ListRow
              title={t('settings.details')}
              subtitle={t('settings.detailsSummary', {
                name,
                currency,
                city: getTimeZoneCity(timeZone),
              })}
              leading={<IconTile icon="tune-variant" />}
              trailing={isUpdatePending && <PendingSync isIconOnly />}
              hasChevron={isAdmin}
              onPress={isAdmin ? openEditor : undefined}
            />
            {isAdmin && (
              <ListRow
                title={t('settings.import')}
                subtitle={t('settings.importHint')}
                leading={<IconTile icon="tray-arrow-down" />}
                hasChevron
                onPress={() => guardWrite(() => navigation.navigate('Import'))}
              />
            )}
            <ListRow
              title={t('leave.title')}
              titleColor="error"
              leading={<IconTile icon="logout" tone="error" />}
              onPress={() => navigation.navigate('LeaveHome')}
            />
          </RowGroup>
          <AccountSection />
        </ScrollBody>
      </HomeContent>
    </Screen>
  );
}
