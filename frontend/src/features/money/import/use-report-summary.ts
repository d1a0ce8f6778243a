import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/api/types';
import { useFormatters } from '@/i18n/use-formatters';

/** Returns, for example, "12 expenses and 1 payment", or null if the report adds nothing. */
export function useReportSummary(report: ImportReport): string | null {
  const { t } = useTranslation('money');
  const { formatNameList, formatNumber } = useFormatters();

  const parts = (['expenseCount', 'settlementCount'] as const)
    .filter((key) => report[key] > 0)
    .map((key) =>
      t(`import.${key}`, {
        count: report[key],
        total: formatNumber(report[key]),
      }),
    );
  return parts.length > 0 ? formatNameList(parts) : null;
}
