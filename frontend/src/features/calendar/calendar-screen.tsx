import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab } from '@/components/fab';
import type { IconButtonProps } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SegmentedSwitch } from '@/components/segmented-switch';
import type { PlainDate } from '@/domain/dates';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useWriteGuard } from '@/household/use-write-guard';
import { usePreference } from '@/state/hooks/use-preference';
import { useToday } from '@/state/hooks/use-today';

import { AgendaView } from './agenda-view';
import { MonthView } from './month-view';

const VIEWS = ['month', 'agenda'] as const;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const today = useToday();
  const [view, setView] = usePreference<(typeof VIEWS)[number]>(
    'calendar.view',
    'month',
  );
  // While it is null, the selection follows `today` across midnight.
  const [pickedDate, setPickedDate] = useState<PlainDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const isMonthView = view === 'month';

  function openEventEditor(): void {
    const date = isMonthView ? selectedDate : today;
    guardWrite(() => navigation.navigate('EventEditor', { date }));
  }

  const todayAction: IconButtonProps = {
    icon: 'calendar-today',
    label: t('goToToday'),
    onPress: () => setPickedDate(null),
  };
  const header = (
    <>
      <HomeStatus />
      <SegmentedSwitch
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      title={t('common:tabs.calendar')}
      leading={{
        icon: 'share-variant-outline',
        label: t('feed.title'),
        onPress: () => navigation.navigate('CalendarFeed'),
      }}
      actions={isMonthView ? [todayAction] : []}
    >
      <HomeContent>
        {isMonthView ? (
          <>
            <MonthView
              header={header}
              selectedDate={selectedDate}
              onSelect={setPickedDate}
            />
            <Fab label={t('addEvent')} onPress={openEventEditor} />
          </>
        ) : (
          <AgendaView header={header} onAddEvent={openEventEditor} />
        )}
      </HomeContent>
    </Screen>
  );
}
