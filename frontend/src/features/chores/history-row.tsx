import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoreCompletion } from '@/api/types';
import { useConfirm } from '@/components/confirm-provider';
import { IconButton } from '@/components/icon-button';
import { useMemberName } from '@/household/use-member-name';
import { useRowActions } from '@/household/use-row-actions';
import { useRowPermissions } from '@/household/use-row-permissions';
import { useFormatters } from '@/i18n/use-formatters';

import { countDaysLate, getDoneDate } from './completion-history';
import { CompletionRow } from './completion-row';

type HistoryRowProps = {
  completion: ChoreCompletion;
  /** Whether the completion is recent enough to undo, whoever the user is. */
  isUndoable: boolean;
};

export const HistoryRow = memo(function HistoryRow({
  completion,
  isUndoable,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const { formatDate, formatNamedDate } = useFormatters();
  const { tryEnqueue } = useRowActions();
  const getMemberName = useMemberName();
  const confirm = useConfirm();
  const { id, choreId, doneBy, dueAt } = completion;
  const { canChange } = useRowPermissions(doneBy);
  const lateDayCount = countDaysLate(completion);

  async function undoCompletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('history.undoTitle'),
      message: t('history.undoMessage', { date: formatDate(dueAt) }),
      confirmLabel: t('common:undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await tryEnqueue({ type: 'undoChoreCompletion', choreId, id });
    }
  }

  return (
    <CompletionRow
      completion={completion}
      title={getMemberName(doneBy)}
      caption={t('history.entry', {
        date: formatNamedDate(getDoneDate(completion)),
        punctuality:
          lateDayCount > 0
            ? t('history.late', { count: lateDayCount })
            : t('history.onTime'),
      })}
      control={
        isUndoable &&
        canChange && (
          <IconButton
            icon="undo-variant"
            color="onSurfaceVariant"
            label={t('history.undoLabel')}
            onPress={() => void undoCompletion()}
          />
        )
      }
    />
  );
});
