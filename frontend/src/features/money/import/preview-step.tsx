import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';

import { assignColumn, type ColumnMapping } from './column-mapping';
import { ColumnRow } from './column-row';
import { EarlierImportBanners } from './earlier-import-banners';
import { ImportError } from './import-error';
import { countChangedRows } from './import-report';
import { ImportStep } from './import-step';
import { SkippedRowList } from './skipped-row-list';
import { useReportSummary } from './use-report-summary';

type PreviewStepProps = {
  fileName: string;
  report: ImportReport;
  mapping: ColumnMapping;
  /** Whether `report` is being replaced by that of `mapping`. */
  isUpdating: boolean;
  /** The reason why the last update or attempt to import has failed. */
  error: Error | null;
  onChangeMapping: (mapping: ColumnMapping) => void;
  onPickFile: () => void;
  onSubmit: () => void;
};

export function PreviewStep({
  fileName,
  report,
  mapping,
  isUpdating,
  error,
  onChangeMapping,
  onPickFile,
  onSubmit,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('money');
  const summary = useReportSummary(report);
  const { columns, skippedRows } = report;
  const hasRowsToMap = summary !== null || countChangedRows(report) > 0;

  const header = (
    <>
      {error && <ImportError error={error} />}
      <RowGroup>
        <ListRow
          title={summary ?? t('import.nothingNew')}
          subtitle={fileName}
          leading={<IconTile icon="file-table-outline" />}
          trailingControl={
            <Button
              isCompact
              variant="text"
              label={t('import.changeFile')}
              accessibilityLabel={t('import.chooseAnother')}
              onPress={onPickFile}
            />
          }
        />
      </RowGroup>
      <EarlierImportBanners report={report} />
      {hasRowsToMap && (
        <Section title={t('import.people')} trailing={t('import.balances')}>
          <RowGroup>
            {columns.map((column, index) => (
              <ColumnRow
                key={index}
                column={column}
                userId={mapping[index] ?? null}
                onChange={(userId) =>
                  onChangeMapping(assignColumn(mapping, index, userId))
                }
              />
            ))}
          </RowGroup>
          <AppText variant="caption" align="center">
            {t('import.peopleHint')}
          </AppText>
        </Section>
      )}
    </>
  );

  return (
    <ImportStep
      footer={
        <Button
          label={t('import.submit')}
          isDisabled={summary === null}
          isLoading={isUpdating}
          onPress={onSubmit}
        />
      }
    >
      <SkippedRowList rows={skippedRows} header={header} />
    </ImportStep>
  );
}
