import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSkippedRow } from '@/api/types';
import { GroupedList } from '@/components/grouped-list';
import { ListRow } from '@/components/list-row';
import { useFormatters } from '@/i18n/use-formatters';

type SkippedRowListProps = {
  rows: readonly ImportSkippedRow[];
  header: ReactNode;
};

function getRowKey(row: ImportSkippedRow): string {
  return String(row.line);
}

/** Lists every row of the file that is not imported, below `header`. */
export function SkippedRowList({
  rows,
  header,
}: SkippedRowListProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatNumber } = useFormatters();
  const title = t('import.skipped', { total: formatNumber(rows.length) });
  const sections = useMemo(
    () =>
      rows.length > 0
        ? [{ key: 'skipped', header: { title }, items: rows }]
        : [],
    [rows, title],
  );

  return (
    <GroupedList
      header={header}
      sections={sections}
      getItemKey={getRowKey}
      renderItem={({ line, description, reason, currency }) => (
        <ListRow
          title={description || t('import.untitled')}
          subtitle={t('import.skippedLine', {
            line,
            reason: t(`import.reason.${reason}`, { currency }),
          })}
        />
      )}
    />
  );
}
