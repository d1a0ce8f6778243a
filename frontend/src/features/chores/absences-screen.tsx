import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/types';
import { AppText } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { GroupedList } from '@/components/grouped-list';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { countDaysBetween } from '@/domain/dates';
import { compareStrings } from '@/domain/text';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { MemberAvatar } from '@/household/member-avatar';
import { RowStatus } from '@/household/row-status';
import { useMemberAbsences } from '@/household/use-member-absences';
import { useMemberName } from '@/household/use-member-name';
import { useRowActions } from '@/household/use-row-actions';
import { useRowPermissions } from '@/household/use-row-permissions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { useToday } from '@/state/hooks/use-today';

function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation('chores');
  const { formatDateRange } = useFormatters();
  const { deleteWithUndo } = useRowActions();
  const { id, userId, startDate, endDate } = absence;
  const { canDelete } = useRowPermissions(userId);
  const name = useMemberName()(userId);
  const range = formatDateRange(startDate, endDate);
  const count = countDaysBetween(startDate, endDate) + 1;

  return (
    <ListRow
      title={name}
      leading={<MemberAvatar userId={userId} />}
      subtitle={
        <>
          <AppText variant="caption">
            {t('away.period', { range, count })}
          </AppText>
          <RowStatus collection="absences" id={id} />
        </>
      }
      isControlInline
      trailingControl={
        canDelete && (
          <IconButton
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={t('away.remove', { name, range })}
            onPress={() =>
              void deleteWithUndo('absences', id, t('away.removed'))
            }
          />
        )
      }
    />
  );
}

export function AbsencesScreen({
  navigation,
}: ScreenProps<'Absences'>): ReactElement {
  const { t } = useTranslation('chores');
  const { refreshHome } = useRefresh();
  const guardWrite = useWriteGuard();
  const today = useToday();
  const absences = useMemberAbsences()
    .filter(({ endDate }) => endDate >= today)
    .sort((left, right) => compareStrings(left.startDate, right.startDate));
  const hasAbsences = absences.length > 0;

  const sections = [
    {
      key: 'current',
      header: { title: t('away.current') },
      items: absences.filter(({ startDate }) => startDate <= today),
    },
    {
      key: 'upcoming',
      header: { title: t('away.upcoming') },
      items: absences.filter(({ startDate }) => startDate > today),
    },
  ].filter(({ items }) => items.length > 0);
  const addAction = {
    label: t('away.add'),
    onPress: () => guardWrite(() => navigation.navigate('AbsenceEditor')),
  };

  return (
    <Screen title={t('away.title')} leading="back">
      <HomeContent>
        <GroupedList
          hasFab={hasAbsences}
          header={<HomeStatus />}
          sections={sections}
          getItemKey={({ id }) => id}
          renderItem={(absence) => <AbsenceRow absence={absence} />}
          onRefresh={refreshHome}
          footer={
            hasAbsences && (
              <AppText variant="caption" align="center">
                {t('away.explanation')}
              </AppText>
            )
          }
          emptyState={
            <EmptyState
              illustration="house"
              title={t('away.emptyTitle')}
              message={t('away.emptyMessage')}
              action={{ ...addAction, icon: 'plus' }}
            />
          }
        />
        {hasAbsences && <Fab {...addAction} />}
      </HomeContent>
    </Screen>
  );
}
