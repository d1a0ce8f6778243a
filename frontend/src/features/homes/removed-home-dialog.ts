import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useRemovedHomeNotice } from '@/state/hooks/use-homes';

/** Tells the user, on any screen, about each home from which they were removed. */
export function RemovedHomeDialog(): null {
  const { t } = useTranslation(['homes', 'common']);
  const confirm = useConfirm();
  const [notice, dismissNotice] = useRemovedHomeNotice();

  useEffect(() => {
    if (notice === undefined) return;
    const { homeName, unsentCount } = notice;
    void confirm({
      title: t('removed.title', { homeName }),
      message:
        unsentCount > 0
          ? t('removed.unsentMessage', { count: unsentCount })
          : t('removed.message'),
      confirmLabel: t('common:ok'),
      cancelLabel: null,
    }).then(dismissNotice);
  }, [confirm, dismissNotice, notice, t]);

  return null;
}
