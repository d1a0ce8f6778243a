import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseSeries } from '@/api/types';
import { Banner } from '@/components/banner';
import { getChangedFields } from '@/domain/changed-fields';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';
import { useWrites } from '@/state/hooks/use-writes';

import { listInvolvedUserIds, orderShares, SPLIT_FIELDS } from '../editor/cost';
import { ExpenseForm } from '../editor/expense-form';
import { toFormValues } from '../editor/expense-form-values';
import type { ExpenseFormResult } from '../editor/expense-schema';
import { useHomeCurrency } from '../use-home-currency';
import { useStopSeries } from './use-stop-series';

function SeriesNotice({ series }: { series: ExpenseSeries }): ReactElement {
  const { t } = useTranslation('money');
  const { formatNameList } = useFormatters();
  const getMemberName = useMemberName();
  const involvedUserIds = listInvolvedUserIds(series);
  const formerNames = useMembers()
    .all.filter(
      ({ userId, isFormer }) => isFormer && involvedUserIds.includes(userId),
    )
    .map(({ userId }) => getMemberName(userId));

  if (series.status === 'active') {
    return <Banner icon="repeat" message={t('series.editorNote')} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('series.needsReview')}
      message={
        formerNames.length > 0
          ? t('series.pausedReason', { names: formatNameList(formerNames) })
          : t('series.pausedWithoutReason')
      }
    />
  );
}

type SeriesEditorProps = {
  series: ExpenseSeries;
  addedUserIds?: readonly string[];
};

function SeriesEditor({
  series,
  addedUserIds = [],
}: SeriesEditorProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { current } = useMembers();
  const { amountFormat } = useHomeCurrency();
  const { enqueueWrites } = useWrites();
  const stopSeries = useStopSeries();
  const [original] = useState(series);

  // Former members are left out, so that saving resumes a paused series.
  const memberIds = current.map(({ userId }) => userId);
  const addedShares = addedUserIds.map((userId) => ({ userId, shareMinor: 0 }));
  const initialCost = orderShares(
    { ...original, shares: [...original.shares, ...addedShares] },
    memberIds,
  );

  async function updateSeries(result: ExpenseFormResult): Promise<void> {
    const { cost, date: nextRunOn, repeatRule } = result;
    const body = getChangedFields(
      original,
      { ...cost, nextRunOn, ...(repeatRule !== 'none' && { repeatRule }) },
      [SPLIT_FIELDS],
    );
    if (body !== null || series.status === 'paused') {
      const { id } = series;
      await enqueueWrites({
        type: 'updateExpenseSeries',
        id,
        body: body ?? {},
      });
    }
    navigation.goBack();
  }

  async function stopAndClose(): Promise<void> {
    if (await stopSeries(series)) navigation.goBack();
  }

  const isStopped = series.deletedAt !== null;
  return (
    <ExpenseForm
      title={t('series.editorTitle')}
      scheduleKind="series"
      memberIds={memberIds}
      initialValues={toFormValues(
        initialCost,
        { date: original.nextRunOn, repeatRule: original.repeatRule },
        amountFormat,
      )}
      notice={<SeriesNotice series={original} />}
      isDeleted={isStopped}
      destructiveAction={
        isStopped
          ? undefined
          : { label: t('series.stop'), onPress: stopAndClose }
      }
      onSave={updateSeries}
    />
  );
}

export function SeriesEditorScreen({
  route: { params },
}: ScreenProps<'SeriesEditor'>): ReactElement {
  const { t } = useTranslation('money');
  const series = useRow('expenseSeries', params.seriesId);

  return series ? (
    <SeriesEditor series={series} addedUserIds={params.addedUserIds} />
  ) : (
    <MissingRowScreen title={t('series.editorTitle')} />
  );
}
