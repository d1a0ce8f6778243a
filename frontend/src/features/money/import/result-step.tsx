import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/api/types';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

import { ImportStep } from './import-step';
import { SkippedRowList } from './skipped-row-list';
import { useReportSummary } from './use-report-summary';

type ResultStepProps = { report: ImportReport; onShowBalances: () => void };

export function ResultStep({
  report,
  onShowBalances,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation('money');
  const counts = useReportSummary(report);

  return (
    <ImportStep
      footer={
        <Button label={t('import.seeBalances')} onPress={onShowBalances} />
      }
    >
      <SkippedRowList
        rows={report.skippedRows}
        header={
          <EmptyState
            illustration="money"
            title={t('import.doneTitle')}
            message={
              counts === null
                ? t('import.alreadyDone')
                : t('import.doneMessage', { counts })
            }
          />
        }
      />
    </ImportStep>
  );
}
