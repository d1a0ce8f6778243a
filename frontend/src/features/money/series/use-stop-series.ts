import { useTranslation } from 'react-i18next';

import type { ExpenseSeries } from '@/api/types';
import { useRowActions } from '@/household/use-row-actions';

/** The returned function resolves to whether the series was stopped. */
export function useStopSeries(): (series: ExpenseSeries) => Promise<boolean> {
  const { t } = useTranslation('money');
  const { deleteWithUndo } = useRowActions();

  return ({ id, title }) =>
    deleteWithUndo('expenseSeries', id, t('series.stoppedToast', { title }));
}
