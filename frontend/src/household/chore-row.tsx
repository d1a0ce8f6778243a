import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Checkbox } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { countDaysBetween } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { ChoreMarkers } from './chore-markers';
import { MemberAvatar } from './member-avatar';
import type { ChoreRowActions } from './use-chore-row-actions';
import { useShortMemberName } from './use-short-member-name';

const CHECKED_DURATION_MS = 600;

/**
 * Returns whether `choreId` was just checked. A repeating chore keeps its row, where a double tap
 * would complete the next occurrence too. The state holds an id, because lists recycle rows.
 */
function useTransientCheck(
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

type ChoreRowProps = { chore: Chore; actions: ChoreRowActions };

/** A pending chore with a checkbox. */
export const ChoreRow = memo(function ChoreRow({
  chore,
  actions: { openChore, markDone },
}: ChoreRowProps): ReactElement {
  const { t } = useTranslation('chores');
  const { formatRelativeDateTime } = useFormatters();
  const getMemberName = useShortMemberName();
  const [isChecked, showCheck] = useTransientCheck(chore.id);
  const isNarrow = useIsNarrow();
  const overdueDayCount = countDaysBetween(chore.dueAt, useToday());

  function handleCheck(): void {
    if (!isChecked) markDone(chore, showCheck);
  }

  return (
    <ListRow
      title={chore.title}
      onPress={() => openChore(chore)}
      leadingControl={
        <Checkbox
          label={t('row.markDone', { title: chore.title })}
          isChecked={isChecked}
          onChange={handleCheck}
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
      trailing={!isNarrow && <MemberAvatar userId={chore.assigneeId} />}
    />
  );
});
