import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDatePart, toPlainDate } from '@/domain/dates';
import { EVENT_ICONS } from '@/household/event-icons';
import { useCurrentTime } from '@/household/use-current-time';
import { useFormatters } from '@/i18n/use-formatters';
import { useRows } from '@/state/hooks/use-rows';

import { findNextEvent } from './next-event';
import { Tile } from './tile';

export function EventTile(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const event = findNextEvent(useRows('events'), now);

  if (!event) {
    return (
      <Tile
        icon="calendar-blank-outline"
        tone="neutral"
        title={t('event.none')}
        caption={t('event.noneHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
      />
    );
  }

  const { id, title, type, startAt, endAt, location } = event;
  const time =
    getDatePart(startAt) < toPlainDate(now)
      ? t('event.until', { time: formatRelativeDateTime(endAt) })
      : formatRelativeDateTime(startAt);
  return (
    <Tile
      icon={EVENT_ICONS[type]}
      tone="primary"
      title={title}
      caption={location ? t('event.withLocation', { time, location }) : time}
      onPress={() => navigation.navigate('EventDetail', { eventId: id })}
    />
  );
}
