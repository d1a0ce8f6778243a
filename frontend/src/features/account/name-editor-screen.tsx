import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/editor-screen';
import { ConnectionNotice } from '@/household/connection-notice';
import type { ScreenProps } from '@/navigation/params';
import { useProfileActions } from '@/state/hooks/use-session';

import { NameField, useNameForm } from './name-form';
import type { NameValues } from './name-schema';

export function NameEditorScreen({
  navigation,
}: ScreenProps<'NameEditor'>): ReactElement {
  const { t } = useTranslation('account');
  const { updateProfile } = useProfileActions();
  const { control, handleSubmit } = useNameForm();
  const { isDirty } = useFormState({ control });

  async function saveName(values: NameValues): Promise<void> {
    if (isDirty) await updateProfile(values);
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('name.title')}
      hasChanges={isDirty}
      onSubmit={handleSubmit(saveName)}
    >
      <NameField control={control} />
      <ConnectionNotice message={t('name.needsConnection')} />
    </EditorScreen>
  );
}
