import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { addCalendarDays, toPlainDate } from '@/domain/dates';
import { useRowActions } from '@/household/use-row-actions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

const LISTED_DAY_COUNT = 14;

/** The recently deleted chores that the user may restore. It renders nothing without any. */
export function DeletedChores(): ReactElement | null {
  const { t } = useTranslation(['chores', 'common']);
  const { formatDate } = useFormatters();
  const { canEdit } = useMembers();
  const { tryEnqueue } = useRowActions();
  const guardWrite = useWriteGuard();
  const firstDate = addCalendarDays(useToday(), -LISTED_DAY_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);

  const deletedChores = useRowsWithDeleted('chores')
    .flatMap(({ id, title, createdBy, deletedAt }) =>
      deletedAt !== null && canEdit(createdBy)
        ? [{ id, title, date: toPlainDate(new Date(deletedAt)) }]
        : [],
    )
    .filter(({ date }) => date >= firstDate);

  if (deletedChores.length === 0) return null;

  function restoreChore(id: string): void {
    guardWrite(() =>
      tryEnqueue({ type: 'restoreRow', collection: 'chores', id }),
    );
  }

  return (
    <Section
      title={t('list.recentlyDeleted', { count: deletedChores.length })}
      collapse={{ isExpanded, onToggle: () => setIsExpanded(!isExpanded) }}
    >
      {isExpanded && (
        <RowGroup>
          {deletedChores.map(({ id, title, date }) => (
            <ListRow
              key={id}
              title={title}
              titleColor="onSurfaceVariant"
              subtitle={t('list.deletedOn', { date: formatDate(date) })}
              trailingControl={
                <Button
                  isCompact
                  variant="tonal"
                  label={t('common:restore')}
                  accessibilityLabel={t('deletedRow.restoreLabel', { title })}
                  onPress={() => restoreChore(id)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
