import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/editor-screen';
import { getChangedFields } from '@/domain/changed-fields';
import { ConnectionNotice } from '@/household/connection-notice';
import type { ScreenProps } from '@/navigation/params';
import { useHome } from '@/state/hooks/use-home';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';
import { useWrites } from '@/state/hooks/use-writes';

import { HomeFields, useHomeForm } from './home-form';
import type { HomeValues } from './home-schema';
import { useAdminRequests } from './use-admin-requests';

export function HomeEditorScreen({
  navigation,
}: ScreenProps<'HomeEditor'>): ReactElement {
  const { t } = useTranslation('homes');
  const { name, currency, timeZone } = useHome();
  const { enqueueWrites } = useWrites();
  const { patchHome } = useAdminRequests();
  // Deleted rows lock the currency too, because they can be restored.
  const expenseCount = useRowsWithDeleted('expenses').length;
  const settlementCount = useRowsWithDeleted('settlements').length;
  const isCurrencyLocked = expenseCount + settlementCount > 0;
  const [initialValues] = useState<HomeValues>({ name, currency, timeZone });
  const { control, handleSubmit } = useHomeForm(initialValues);
  const { isDirty } = useFormState({ control });

  async function saveHome(values: HomeValues): Promise<void> {
    const patch = getChangedFields(initialValues, values);
    if (patch?.currency) {
      // Only the server knows whether another phone has added an expense.
      await patchHome(patch);
    } else if (patch) {
      await enqueueWrites({ type: 'updateHome', body: patch });
    }
    navigation.goBack();
  }

  return (
    <EditorScreen
      title={t('editor.title')}
      hasChanges={isDirty}
      onSubmit={handleSubmit(saveHome)}
    >
      {!isCurrencyLocked && (
        <ConnectionNotice message={t('editor.needsConnection')} />
      )}
      <HomeFields control={control} isCurrencyLocked={isCurrencyLocked} />
    </EditorScreen>
  );
}
