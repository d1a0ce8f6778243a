import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { EmptyState } from '@/components/empty-state';
import { GroupedList, type ListSection } from '@/components/grouped-list';
import { useHeldValue } from '@/components/use-held-value';
import { ChoreRow } from '@/household/chore-row';
import { useChoreRowActions } from '@/household/use-chore-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { useToday } from '@/state/hooks/use-today';

import { groupChoresByDueDate } from './chore-groups';
import type { ChoreListProps } from './chore-list-props';
import { DeletedChores } from './deleted-chores';
import { NoChoresState } from './no-chores-state';

export function PendingList({ header, scope }: ChoreListProps): ReactElement {
  const { t } = useTranslation('chores');
  const { firstWeekday } = useFormatters();
  const { myId } = useMembers();
  const { refreshHome } = useRefresh();
  const [chores, holdOrder] = useHeldValue(useRows('chores'));
  const rowActions = useChoreRowActions(holdOrder);
  const today = useToday();

  const sections = useMemo(() => {
    const visibleChores = chores.filter(
      ({ status, assigneeId }) =>
        status === 'pending' && (scope === 'all' || assigneeId === myId),
    );
    return groupChoresByDueDate(visibleChores, today, firstWeekday).map(
      ({ key, chores: items }): ListSection<Chore> => ({
        key,
        items,
        header: {
          title: t(`list.group.${key}`),
          tone: key === 'overdue' ? 'error' : undefined,
        },
      }),
    );
  }, [chores, firstWeekday, myId, scope, t, today]);

  return (
    <GroupedList
      hasFab
      header={header}
      sections={sections}
      getItemKey={(chore) => chore.id}
      renderItem={(chore) => <ChoreRow chore={chore} actions={rowActions} />}
      footer={<DeletedChores />}
      onRefresh={refreshHome}
      emptyState={
        chores.length === 0 ? (
          <NoChoresState />
        ) : (
          <EmptyState
            illustration="chores"
            title={t(`list.empty.${scope}.title`)}
            message={t(`list.empty.${scope}.message`)}
          />
        )
      }
    />
  );
}
