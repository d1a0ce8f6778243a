import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollBody } from '@/components/scroll-body';
import { HomeStatus } from '@/household/home-status';
import { useAccess, useMembers } from '@/state/hooks/use-home';
import { useIsDeviceOffline } from '@/state/hooks/use-sync-status';

import { ImportError } from './import-error';
import { ImportStep } from './import-step';

type FileStepProps = {
  /** The reason why the last file has no preview. */
  error: Error | null;
  onPickFile: () => void;
};

export function FileStep({ error, onPickFile }: FileStepProps): ReactElement {
  const { t } = useTranslation('money');
  const { isAdmin } = useMembers();
  const { isReadOnly } = useAccess();
  const isOffline = useIsDeviceOffline();

  const footer = (
    <>
      {isOffline && (
        <AppText variant="caption" align="center">
          {t('import.offline')}
        </AppText>
      )}
      <Button
        icon="file-outline"
        label={t(error ? 'import.chooseAnother' : 'import.chooseFile')}
        isDisabled={isOffline || isReadOnly}
        onPress={onPickFile}
      />
    </>
  );

  return (
    <ImportStep footer={isAdmin && footer}>
      <ScrollBody>
        {isReadOnly && <HomeStatus />}
        {error && <ImportError error={error} />}
        <EmptyState
          illustration="import"
          isCompact={error !== null}
          title={t(isAdmin ? 'import.introTitle' : 'import.adminOnlyTitle')}
          message={t(
            isAdmin ? 'import.introMessage' : 'import.adminOnlyMessage',
          )}
        />
      </ScrollBody>
    </ImportStep>
  );
}
