import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/api/types';
import { Banner } from '@/components/banner';
import { useFormatters } from '@/i18n/use-formatters';

import { countChangedRows } from './import-report';

/** Says how the file relates to the earlier imports. The parent supplies the gaps. */
export function EarlierImportBanners({
  report,
}: {
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation('money');
  const { formatNumber } = useFormatters();
  const { duplicateCount, missingCount } = report;
  const changedCount = countChangedRows(report);

  function getCountOptions(count: number): { count: number; total: string } {
    return { count, total: formatNumber(count) };
  }

  return (
    <>
      {changedCount > 0 && (
        <Banner
          tone="warning"
          title={t('import.changed.title', getCountOptions(changedCount))}
          message={t('import.changed.message')}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="warning"
          title={t('import.missing.title', getCountOptions(missingCount))}
          message={t('import.missing.message')}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          message={t('import.duplicates', getCountOptions(duplicateCount))}
        />
      )}
    </>
  );
}
