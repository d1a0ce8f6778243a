import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreCompletion } from '@/api/types';
import { DifficultyDots } from '@/components/difficulty-dots';
import { EmptyState } from '@/components/empty-state';
import { GroupedList } from '@/components/grouped-list';
import { useMemberName } from '@/household/use-member-name';
import { useNewestFirst } from '@/household/use-newest-first';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useRow, useRowsWithDeleted } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';

import type { ChoreListProps } from './chore-list-props';
import { getDoneAt, getDoneDate, groupByMonth } from './completion-history';
import { CompletionRow } from './completion-row';

const CompletedChoreRow = memo(function CompletedChoreRow({
  completion,
}: {
  completion: ChoreCompletion;
}): ReactElement {
  const { t } = useTranslation('chores');
  const { formatNamedDate } = useFormatters();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const { choreId, doneBy, difficulty } = completion;
  const chore = useRow('chores', choreId);

  return (
    <CompletionRow
      completion={completion}
      title={chore?.title ?? t('detail.title')}
      caption={t('list.completion', {
        name: getMemberName(doneBy),
        date: formatNamedDate(getDoneDate(completion)),
      })}
      marker={<DifficultyDots difficulty={difficulty} />}
      onPress={() => navigation.navigate('ChoreDetail', { choreId })}
    />
  );
});

function getCompletionKey({ id }: ChoreCompletion): string {
  return id;
}

export function CompletionList({
  header,
  scope,
}: ChoreListProps): ReactElement {
  const { t } = useTranslation('chores');
  const { formatMonth } = useFormatters();
  const { myId } = useMembers();
  const { refreshHome } = useRefresh();
  const history = useNewestFirst(
    useRowsWithDeleted('choreCompletions'),
    getDoneAt,
  );

  const sections = useMemo(
    () =>
      groupByMonth(
        history.filter(({ doneBy }) => scope === 'all' || doneBy === myId),
      ).map(({ month, completions: items }) => ({
        key: month,
        header: { title: formatMonth(month) },
        items,
      })),
    [formatMonth, history, myId, scope],
  );

  return (
    <GroupedList
      hasFab
      header={header}
      sections={sections}
      getItemKey={getCompletionKey}
      renderItem={(completion) => <CompletedChoreRow completion={completion} />}
      onRefresh={refreshHome}
      emptyState={
        <EmptyState
          illustration="chores"
          title={t('list.noCompletions.title')}
          message={t(`list.noCompletions.${scope}`)}
        />
      }
    />
  );
}
