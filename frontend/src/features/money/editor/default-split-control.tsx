import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SplitWeight } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { useToast } from '@/components/use-toast';
import { isDeepEqual } from '@/domain/equality';
import { useRowActions } from '@/household/use-row-actions';
import { useAccess, useHome, useMembers } from '@/state/hooks/use-home';

import { createDefaultDraft, toDefaultSplit } from './default-split';
import type { SplitDraft } from './split-draft';

/** Says when `draft` is the home's default split, and lets an admin save or clear it. */
export function DefaultSplitControl({
  draft,
}: {
  draft: SplitDraft;
}): ReactElement {
  const { t } = useTranslation('money');
  const { defaultSplit } = useHome();
  const { current, isAdmin } = useMembers();
  const { isReadOnly } = useAccess();
  const { tryEnqueue } = useRowActions();
  const toast = useToast();

  const memberIds = current.map(({ userId }) => userId);
  const weights = toDefaultSplit(draft, memberIds);
  const defaultDraft = createDefaultDraft(defaultSplit, memberIds);
  const isDefault = isDeepEqual(
    weights,
    toDefaultSplit(defaultDraft, memberIds),
  );
  const hasDefault = defaultSplit.length > 0;
  const canChange = isAdmin && !isReadOnly;
  const canSave = weights !== null && weights.length > 0 && !isDefault;

  async function saveDefault(newDefault: SplitWeight[]): Promise<void> {
    const body = { defaultSplit: newDefault };
    if (await tryEnqueue({ type: 'updateHome', body })) {
      toast.showMessage(
        t(
          newDefault.length > 0 ? 'split.defaultSaved' : 'split.defaultCleared',
        ),
      );
    }
  }

  return (
    <>
      {hasDefault && isDefault && (
        <AppText variant="caption" align="center">
          {t('split.usesDefault')}
        </AppText>
      )}
      {canChange && canSave && (
        <Button
          isCompact
          variant="text"
          label={t('split.saveDefault')}
          onPress={() => void saveDefault(weights)}
        />
      )}
      {canChange && !canSave && hasDefault && (
        <Button
          isCompact
          variant="text"
          label={t('split.clearDefault')}
          onPress={() => void saveDefault([])}
        />
      )}
    </>
  );
}
