import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { EditorScreen } from '@/components/editor-screen';
import { useAccess } from '@/state/hooks/use-home';

import { HomeStatus } from './home-status';

type RowEditorScreenProps = ComponentProps<typeof EditorScreen> & {
  /** Whether the row was deleted while the editor was open. */
  isDeleted?: boolean;
};

/**
 * The editor of a home's row. With read-only access or a deleted row, it disables saving and says
 * why. The fields stay, so that typed text is not lost.
 */
export function RowEditorScreen({
  children,
  isDeleted = false,
  isSubmitDisabled = false,
  ...screenProps
}: RowEditorScreenProps): ReactElement {
  const { t } = useTranslation('sync');
  const { isReadOnly } = useAccess();

  return (
    <EditorScreen
      {...screenProps}
      isSubmitDisabled={isReadOnly || isDeleted || isSubmitDisabled}
    >
      {isDeleted ? (
        <Banner tone="error" message={t('missingRow.whileEditing')} />
      ) : (
        <HomeStatus />
      )}
      {children}
    </EditorScreen>
  );
}
