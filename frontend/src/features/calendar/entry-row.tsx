import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import {
  countDaysBetween,
  getDatePart,
  getTimePart,
  isOverdue,
} from '@/domain/dates';
import { ChoreMarkers } from '@/household/chore-markers';
import { EVENT_ICONS } from '@/household/event-icons';
import { MemberAvatar } from '@/household/member-avatar';
import { RowStatus } from '@/household/row-status';
import { useShortMemberName } from '@/household/use-short-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useToday } from '@/state/hooks/use-today';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { type CalendarEntry, getEventRange } from './calendar-entries';

type EntryProps<Kind extends CalendarEntry['kind']> = {
  entry: Extract<CalendarEntry, { kind: Kind }>;
};

function EventEntryRow({
  entry: { event, date },
}: EntryProps<'event'>): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatTime, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { id, title, type, startAt, endAt, allDay, location } = event;
  const { firstDate, lastDate } = getEventRange(event);

  function describeTime(): string {
    if (allDay) return t('entry.allDay');
    if (firstDate === lastDate) {
      return formatTimeRange(startAt, `${date}T${getTimePart(endAt)}`);
    }
    if (date === firstDate) {
      return t('entry.from', { time: formatTime(startAt) });
    }
    return date === getDatePart(endAt)
      ? t('entry.until', { time: formatTime(endAt) })
      : t('entry.allDay');
  }

  const dayOfSpan =
    firstDate !== lastDate &&
    t('entry.dayOfSpan', {
      day: countDaysBetween(firstDate, date) + 1,
      count: countDaysBetween(firstDate, lastDate) + 1,
    });

  return (
    <ListRow
      title={title}
      leading={<IconTile icon={EVENT_ICONS[type]} />}
      subtitle={
        <>
          <AppText variant="caption" numberOfLines={2}>
            {[describeTime(), dayOfSpan, location]
              .filter(Boolean)
              .join(t('entry.separator'))}
          </AppText>
          <RowStatus collection="events" id={id} />
        </>
      }
      trailing={
        type === 'meeting' &&
        !isNarrow && <Badge tone="primary" label={t('type.meeting')} />
      }
      onPress={() => navigation.navigate('EventDetail', { eventId: id })}
    />
  );
}

function ChoreEntryRow({
  entry: { chore, turn },
}: EntryProps<'chore'>): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const name = useShortMemberName()(turn.assigneeId);
  const isNarrow = useIsNarrow();
  const time = getTimePart(turn.dueAt);
  const isLate = isOverdue(turn.dueAt, useToday());

  return (
    <ListRow
      title={chore.title}
      leading={<IconTile icon="broom" tone={isLate ? 'error' : 'success'} />}
      subtitle={
        <>
          <AppText variant="caption">
            {[name, time && formatTime(time), isLate && t('entry.overdue')]
              .filter(Boolean)
              .join(t('entry.separator'))}
          </AppText>
          <ChoreMarkers chore={chore} />
        </>
      }
      trailing={!isNarrow && <MemberAvatar userId={turn.assigneeId} />}
      onPress={() => navigation.navigate('ChoreDetail', { choreId: chore.id })}
    />
  );
}

function CompletionEntryRow({
  entry: { chore, completion },
}: EntryProps<'completion'>): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isMe = useMembers().myId === completion.doneBy;
  const name = useShortMemberName()(completion.doneBy);
  const isNarrow = useIsNarrow();

  return (
    <ListRow
      isStruckThrough
      title={chore.title}
      leading={<IconTile icon="check" tone="neutral" />}
      subtitle={isMe ? t('entry.doneByYou') : t('entry.doneBy', { name })}
      trailing={!isNarrow && <MemberAvatar userId={completion.doneBy} />}
      onPress={() => navigation.navigate('ChoreDetail', { choreId: chore.id })}
    />
  );
}

function AbsenceEntryRow({
  entry: { absence },
}: EntryProps<'absence'>): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDateRange } = useFormatters();
  const navigation = useNavigation();
  const isMe = useMembers().myId === absence.userId;
  const name = useShortMemberName()(absence.userId);
  const isNarrow = useIsNarrow();

  return (
    <ListRow
      title={isMe ? t('entry.awayYou') : t('entry.awayOther', { name })}
      leading={<IconTile icon="umbrella-beach-outline" tone="warning" />}
      subtitle={formatDateRange(absence.startDate, absence.endDate)}
      trailing={!isNarrow && <MemberAvatar userId={absence.userId} />}
      onPress={() => navigation.navigate('Absences')}
    />
  );
}

export const EntryRow = memo(function EntryRow({
  entry,
}: {
  entry: CalendarEntry;
}): ReactElement {
  switch (entry.kind) {
    case 'event':
      return <EventEntryRow entry={entry} />;
    case 'chore':
      return <ChoreEntryRow entry={entry} />;
    case 'completion':
      return <CompletionEntryRow entry={entry} />;
    case 'absence':
      return <AbsenceEntryRow entry={entry} />;
  }
});
