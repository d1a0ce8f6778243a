import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Announcement } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { useToast } from '@/components/use-toast';
import { useRowActions } from '@/household/use-row-actions';
import { useCanDelete } from '@/household/use-row-permissions';
import { useWriteGuard } from '@/household/use-write-guard';
import { useServices } from '@/services/services-context';
import { useMembers } from '@/state/hooks/use-home';

type AnnouncementMenuProps = {
  announcement: Announcement;
  isVisible: boolean;
  onClose: () => void;
};

export function AnnouncementMenu({
  announcement: { id, authorId, body, pinned },
  isVisible,
  onClose,
}: AnnouncementMenuProps): ReactElement {
  const { t } = useTranslation(['announcements', 'common']);
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const toast = useToast();
  const guardWrite = useWriteGuard();
  const { tryEnqueue, deleteWithUndo } = useRowActions();
  const canDelete = useCanDelete();
  const isEditable = useMembers().canEdit(authorId);

  const actions: (SheetAction | false)[] = [
    isEditable && {
      label: t(pinned ? 'menu.unpin' : 'menu.pin'),
      icon: pinned ? 'pin-off-outline' : 'pin-outline',
      onPress: () =>
        guardWrite(() =>
          tryEnqueue({
            type: 'updateAnnouncement',
            id,
            body: { pinned: !pinned },
          }),
        ),
    },
    isEditable && {
      label: t('common:edit'),
      icon: 'pencil-outline',
      onPress: () =>
        guardWrite(() =>
          navigation.navigate('AnnouncementEditor', { announcementId: id }),
        ),
    },
    {
      label: t('menu.copy'),
      icon: 'content-copy',
      onPress: () =>
        void clipboard
          .copyText(body)
          .then(() => toast.showMessage(t('copied')), toast.showError),
    },
    canDelete(authorId) && {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => void deleteWithUndo('announcements', id, t('deleted')),
    },
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('menu.title')}
      onClose={onClose}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
