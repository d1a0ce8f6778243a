import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import type { ImportReport } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useServices } from '@/services/services-context';

import { serializeMapping, type ColumnMapping } from './column-mapping';
import { DateOrderStep } from './date-order-step';
import { FileStep } from './file-step';
import { overlapsEarlierImport } from './import-report';
import { PreviewStep } from './preview-step';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';
import { useImport } from './use-import';

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('money');
  const { documentPicker } = useServices();
  const toast = useToast();
  const { formatNumber } = useFormatters();
  const { preview, remap, commit, isSyncing } = useImport();
  const [editedMapping, setEditedMapping] = useState<ColumnMapping>();
  const [remappedReport, setRemappedReport] = useState<ImportReport>();

  async function previewPickedFile(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (file === null) return;
    setEditedMapping(undefined);
    setRemappedReport(undefined);
    remap.reset();
    commit.reset();
    preview.mutate({ file });
  }

  function pickFile(): void {
    previewPickedFile().catch(toast.showError);
  }

  if (preview.isPending) {
    return (
      <ProgressStep
        message={t('import.progress.reading')}
        caption={preview.variables.file.name}
      />
    );
  }
  if (preview.isError && hasErrorCode(preview.error, 'import_ambiguous_date')) {
    const { file } = preview.variables;
    return (
      <DateOrderStep
        error={preview.error}
        onSubmit={(dateOrder) => preview.mutate({ file, dateOrder })}
      />
    );
  }
  if (!preview.isSuccess) {
    return <FileStep error={preview.error} onPickFile={pickFile} />;
  }

  const request = preview.variables;
  const report = remappedReport ?? preview.data;
  if (commit.isPending) {
    const count = report.expenseCount + report.settlementCount;
    const total = formatNumber(count);
    return (
      <ProgressStep
        message={
          isSyncing
            ? t('import.progress.syncing')
            : t('import.progress.importing', { count, total })
        }
        caption={t('import.progress.step', { step: isSyncing ? 2 : 1 })}
      />
    );
  }
  if (commit.isSuccess) {
    return (
      <ResultStep
        report={commit.data}
        onShowBalances={() => navigation.replace('Balances')}
      />
    );
  }

  function changeMapping(newMapping: ColumnMapping): void {
    setEditedMapping(newMapping);
    if (!overlapsEarlierImport(report)) return;
    remap.mutate(
      { ...request, memberIds: serializeMapping(newMapping) },
      { onSuccess: (newReport) => setRemappedReport(newReport) },
    );
  }

  const mapping = editedMapping ?? report.columns.map(({ userId }) => userId);
  return (
    <PreviewStep
      fileName={request.file.name}
      report={report}
      mapping={mapping}
      isUpdating={remap.isPending}
      error={commit.error ?? remap.error}
      onChangeMapping={changeMapping}
      onPickFile={pickFile}
      onSubmit={() =>
        commit.mutate({ ...request, memberIds: serializeMapping(mapping) })
      }
    />
  );
}
