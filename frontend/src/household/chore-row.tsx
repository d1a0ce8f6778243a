import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Checkbox } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { countDaysBetween } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { ChoreMarkers } from './chore-markers';
import { MemberAvatar } from './member-avatar';
import { useCompleteChore } from './use-complete-chore';
import { useShortMemberName } from './use-short-member-name';
import { useWriteGuard } from './use-write-guard';

const CHECKED_DURATION_MS = 600;

/**
 * Returns whether `choreId` was just checked. A repeating chore keeps its row, where a double tap
 * would complete the next occurrence too. The state holds an id, because lists recycle rows.
 */
function useBriefCheck(
  choreId: string,
): [isChecked: boolean, showCheck: () => void] {
  const [checkedId, setCheckedId] = useState<string | null>(null);

  useEffect(() => {
    if (checkedId === null) return;
    const timer = setTimeout(() => setCheckedId(null), CHECKED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [checkedId]);

  return [checkedId === choreId, () => setCheckedId(choreId)];
}

/** A pending chore. Its checkbox completes it, or opens it when it requires a photo. */
export const ChoreRow = memo(function ChoreRow({
  chore,
}: {
  chore: Chore;
}): ReactElement {
  const { t } = useTranslation('chores');
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const getMemberName = useShortMemberName();
  const guardWrite = useWriteGuard();
  const completeChore = useCompleteChore();
  const [isChecked, showCheck] = useBriefCheck(chore.id);
  const isLargeText = useIsLargeText();
  const overdueDayCount = countDaysBetween(chore.dueAt, useToday());

  function openDetail(): void {
    navigation.navigate('ChoreDetail', { choreId: chore.id });
  }

  function markDone(): void {
    if (chore.photoRequired) {
      openDetail();
    } else if (!isChecked) {
      showCheck();
      void completeChore(chore, null);
    }
  }

  return (
    <ListRow
      title={chore.title}
      onPress={openDetail}
      leadingControl={
        <Checkbox
          label={t('row.markDone', { title: chore.title })}
          isChecked={isChecked}
          onChange={() => guardWrite(markDone)}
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
      trailing={!isLargeText && <MemberAvatar userId={chore.assigneeId} />}
    />
  );
});
