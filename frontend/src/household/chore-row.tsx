import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Checkbox } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { countDaysBetween } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';

import { ChoreMarkers } from './chore-markers';
import { MemberAvatar } from './member-avatar';
import { useCompleteChore } from './use-complete-chore';
import { useMemberName } from './use-member-name';
import { useWriteGuard } from './use-write-guard';

/** A pending chore. Its checkbox completes it, or opens it when it requires a photo. */
export const ChoreRow = memo(function ChoreRow({
  chore,
}: {
  chore: Chore;
}): ReactElement {
  const { t } = useTranslation('chores');
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const guardWrite = useWriteGuard();
  const completeChore = useCompleteChore();
  const overdueDayCount = countDaysBetween(chore.dueAt, useToday());

  function openDetail(): void {
    navigation.navigate('ChoreDetail', { choreId: chore.id });
  }

  return (
    <ListRow
      title={chore.title}
      onPress={openDetail}
      leadingControl={
        <Checkbox
          label={t('row.markDone', { title: chore.title })}
          isChecked={false}
          onChange={() =>
            guardWrite(() =>
              chore.photoRequired ? openDetail() : completeChore(chore, null),
            )
          }
        />
      }
      subtitle={
        <>
          <AppText variant="caption">
            {getMemberName(chore.assigneeId)} {t('separator')}{' '}
            {overdueDayCount > 0 ? (
              <AppText variant="caption" color="error" weight="semibold">
                {t('row.overdue', { count: overdueDayCount })}
              </AppText>
            ) : (
              formatRelativeDateTime(chore.dueAt)
            )}
          </AppText>
          <ChoreMarkers chore={chore} />
        </>
      }
      trailing={<MemberAvatar userId={chore.assigneeId} />}
    />
  );
});
