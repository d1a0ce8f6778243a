import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/api/types';
import { Button } from '@/components/button';
import type { IconButtonProps } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { getDatePart } from '@/domain/dates';
import { DeletedNotice } from '@/household/deleted-notice';
import { DetailHeading } from '@/household/detail-heading';
import { HomeStatus } from '@/household/home-status';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowStatus } from '@/household/row-status';
import { useMemberName } from '@/household/use-member-name';
import { useRowActions } from '@/household/use-row-actions';
import { useRowPermissions } from '@/household/use-row-permissions';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';

function EventFieldRows({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDateRange, formatTimeRange } = useFormatters();
  const { startAt, endAt, allDay, location, createdBy } = event;
  const isOwnEvent = useMembers().myId === createdBy;
  const name = useMemberName()(createdBy);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="clock-outline" />}
        title={
          getDatePart(startAt) === getDatePart(endAt)
            ? formatDate(startAt, 'long')
            : formatDateRange(startAt, endAt)
        }
        subtitle={allDay ? t('entry.allDay') : formatTimeRange(startAt, endAt)}
      />
      {location !== '' && (
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={location}
        />
      )}
      <ListRow
        leading={<IconTile icon="account-outline" />}
        title={
          isOwnEvent ? t('detail.addedByYou') : t('detail.addedBy', { name })
        }
      />
    </RowGroup>
  );
}

function EventDetail({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const { refreshHome } = useRefresh();
  const { deleteWithUndo } = useRowActions();
  const { canChange, canDelete } = useRowPermissions(event.createdBy);
  const isLive = event.deletedAt === null;

  async function deleteEvent(): Promise<void> {
    if (await deleteWithUndo('events', event.id, t('detail.deleted'))) {
      navigation.goBack();
    }
  }

  const editAction: IconButtonProps = {
    icon: 'pencil-outline',
    label: t('common:edit'),
    onPress: () => navigation.navigate('EventEditor', { eventId: event.id }),
  };

  return (
    <Screen
      title={t(`type.${event.type}`)}
      leading="back"
      actions={isLive && canChange ? [editAction] : []}
    >
      <ScrollBody onRefresh={refreshHome}>
        <HomeStatus />
        <DeletedNotice collection="events" row={event} />
        <DetailHeading title={event.title} notes={event.notes} />
        <RowStatus collection="events" id={event.id} />
        <EventFieldRows event={event} />
        {isLive && canDelete && (
          <Button
            variant="dangerText"
            label={t('detail.delete')}
            onPress={() => void deleteEvent()}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation('calendar');
  const event = useRow('events', route.params.eventId);

  return event ? (
    <EventDetail event={event} />
  ) : (
    <MissingRowScreen title={t('type.event')} />
  );
}
