import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { HorizontalBarChart } from '@/components/bar-charts';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { useToday } from '@/state/hooks/use-today';

import { useAssigneeSuggestion, useWorkloadSummary } from './use-workload';
import { sumPointsByMember, type WorkloadSummary } from './workload';

const ALL_MONTHS = -1;

function PointsChart({ summary }: { summary: WorkloadSummary }): ReactElement {
  const { t } = useTranslation('chores');
  const { formatMonth } = useFormatters();
  const members = useMembers();
  const getMemberName = useMemberName();
  const [monthIndex, setMonthIndex] = useState(0);

  const workloads = summary.filter(
    (_, index) => monthIndex === ALL_MONTHS || index === monthIndex,
  );
  const pointsByMember = sumPointsByMember(workloads);
  const bars = members.all
    .filter(({ userId, isFormer }) => !isFormer || pointsByMember.has(userId))
    .map(({ userId }) => {
      const points = pointsByMember.get(userId) ?? 0;
      return {
        key: userId,
        label: getMemberName(userId),
        value: points,
        valueText: t('workload.points', { count: points }),
        leading: <MemberAvatar userId={userId} />,
      };
    })
    .sort((left, right) => right.value - left.value);
  const count = workloads.flatMap(({ completions }) => completions).length;
  const firstMonth = workloads.at(-1)?.month;
  const title =
    monthIndex === ALL_MONTHS && firstMonth
      ? t('workload.choreCountSince', { count, month: formatMonth(firstMonth) })
      : t('workload.choreCount', { count });
  const monthOptions = summary.map(({ month }, index) => ({
    value: index,
    label: formatMonth(month, 'short'),
  }));

  return (
    <>
      <SegmentedSwitch
        label={t('workload.period')}
        options={[
          ...monthOptions.reverse(),
          { value: ALL_MONTHS, label: t('workload.allMonths') },
        ]}
        value={monthIndex}
        onChange={setMonthIndex}
      />
      <Section title={title}>
        <Card>
          <HorizontalBarChart bars={bars} />
        </Card>
        <AppText variant="caption" align="center">
          {t('workload.legend')}
        </AppText>
      </Section>
    </>
  );
}

function SuggestionSection({
  summary,
}: {
  summary: WorkloadSummary;
}): ReactElement | null {
  const { t } = useTranslation('chores');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const suggestion = useAssigneeSuggestion(
    summary,
    useMembers().current.map(({ userId }) => userId),
    useToday(),
  );

  if (!suggestion) return null;

  const prefill = { assigneeId: suggestion.userId };
  return (
    <Section title={t('workload.suggestionTitle')}>
      <RowGroup>
        <ListRow
          hasChevron
          title={suggestion.reason}
          subtitle={t('add')}
          leading={<MemberAvatar userId={suggestion.userId} />}
          onPress={() =>
            guardWrite(() => navigation.navigate('ChoreEditor', { prefill }))
          }
        />
      </RowGroup>
    </Section>
  );
}

export function WorkloadScreen({
  navigation,
}: ScreenProps<'Workload'>): ReactElement {
  const { t } = useTranslation('chores');
  const { refreshHome } = useRefresh();
  const summary = useWorkloadSummary();

  return (
    <Screen title={t('workload.title')} leading="back">
      <HomeContent>
        <ScrollBody onRefresh={refreshHome}>
          <HomeStatus />
          {summary.some(({ completions }) => completions.length > 0) ? (
            <>
              <PointsChart summary={summary} />
              <SuggestionSection summary={summary} />
            </>
          ) : (
            <EmptyState
              illustration="chores"
              title={t('workload.emptyTitle')}
              message={t('workload.emptyMessage')}
              action={{
                label: t('workload.emptyAction'),
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </ScrollBody>
      </HomeContent>
    </Screen>
  );
}
