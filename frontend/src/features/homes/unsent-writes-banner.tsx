import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useCommandRunner } from '@/household/use-command-runner';
import { useWrites } from '@/state/hooks/use-writes';

export function UnsentWritesBanner({ count }: { count: number }): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const { discardUnsent } = useWrites();
  const { runCommand } = useCommandRunner();

  function discardWrites(): void {
    runCommand({
      confirmation: {
        title: t('leave.discardTitle'),
        message: t('leave.discardMessage'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      },
      execute: discardUnsent,
    });
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('leave.unsentTitle', { count })}
      message={t('leave.unsentMessage', { count })}
      action={{ label: t('common:discard'), onPress: discardWrites }}
    />
  );
}
