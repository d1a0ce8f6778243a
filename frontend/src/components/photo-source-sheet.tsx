import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/services/files';
import { useServices } from '@/services/services-context';

import { ActionSheet } from './action-sheet';
import type { SheetAction } from './action-sheet';
import { useConfirm } from './confirm-provider';
import { useToast } from './use-toast';

type PhotoSourceSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** Receives the URI of the resized photo in the picker's cache. */
  onPick: (uri: string) => void;
  /** Adds a "Remove photo" action. */
  onRemove?: () => void;
  title?: string;
};

/** Picks a photo from the camera or the library, and explains a denied permission. */
export function PhotoSourceSheet({
  isVisible,
  onClose,
  onPick,
  onRemove,
  title,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, openSettings } = useServices();
  const confirm = useConfirm();
  const toast = useToast();

  async function explainDeniedPermission(source: PhotoSource): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`photo.denied.${source}.title`),
      message: t(`photo.denied.${source}.message`),
      confirmLabel: t('photo.openSettings'),
      cancelLabel: t('photo.notNow'),
    });
    if (isConfirmed) {
      await openSettings();
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        onPick(result.uri);
      } else if (result.status === 'permissionDenied') {
        await explainDeniedPermission(source);
      }
    } catch (error) {
      toast.showError(error);
    }
  }

  const actions: SheetAction[] = [
    {
      label: t('photo.take'),
      icon: 'camera-outline',
      onPress: () => void pickPhoto('camera'),
    },
    {
      label: t('photo.choose'),
      icon: 'image-multiple-outline',
      onPress: () => void pickPhoto('library'),
    },
  ];
  if (onRemove) {
    actions.push({
      label: t('photo.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onRemove,
    });
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      title={title ?? t('photo.add')}
      actions={actions}
      onClose={onClose}
    />
  );
}
