import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PhotoSourceSheet } from '@/components/photo-source-sheet';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { useCompleteChore } from '@/household/use-complete-chore';
import { useWriteGuard } from '@/household/use-write-guard';
import { useRow } from '@/state/hooks/use-rows';
import { createStylesHook } from '@/theme/create-styles-hook';

/** The photo and "Mark done" controls of a pending chore. */
export function CompletionFooter({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const completeChore = useCompleteChore();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [completionId, setCompletionId] = useState<string | null>(null);
  const completion = useRow('choreCompletions', completionId);
  const isPhotoMissing = chore.photoRequired && photoUri === null;

  async function markDone(): Promise<void> {
    setIsSaving(true);
    const id = await completeChore(chore, photoUri);
    setIsSaving(false);
    setCompletionId(id);
    if (id !== null) setPhotoUri(null);
  }

  // A second tap would otherwise complete the next occurrence of a repeating chore.
  if (completion?.deletedAt === null) {
    return (
      <Button
        isDisabled
        icon="check"
        label={t('common:done')}
        onPress={() => undefined}
      />
    );
  }

  return (
    <>
      {isPhotoMissing && (
        <AppText variant="caption" align="center">
          {t('detail.needsPhoto')}
        </AppText>
      )}
      {photoUri === null ? (
        <Button
          variant={chore.photoRequired ? 'tonal' : 'text'}
          icon="camera-outline"
          label={t('common:photo.add')}
          onPress={() => guardWrite(() => setIsSheetVisible(true))}
        />
      ) : (
        <Card style={styles.preview}>
          <PhotoThumbnail
            label={t('detail.newPhoto')}
            source={{ uri: photoUri }}
          />
          <AppText variant="row" style={styles.previewLabel}>
            {t('detail.photoAdded')}
          </AppText>
          <Button
            isCompact
            variant="tonal"
            label={t('detail.changePhoto')}
            onPress={() => setIsSheetVisible(true)}
          />
        </Card>
      )}
      <Button
        label={t('detail.markDone')}
        isDisabled={isPhotoMissing}
        isLoading={isSaving}
        onPress={() => guardWrite(markDone)}
      />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={setPhotoUri}
        onRemove={photoUri === null ? undefined : () => setPhotoUri(null)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  previewLabel: { flex: 1 },
}));
