import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useTimeAgo } from '@/household/use-time-ago';
import { useMembers } from '@/state/hooks/use-home';

import { getSortInstant } from './item-groups';
import type { ItemActions } from './use-item-actions';

type ItemMenuProps = {
  item: ShoppingItem;
  actions: ItemActions;
  isVisible: boolean;
  onAddAgain: () => void;
  onClose: () => void;
};

function ItemDetails({ item }: { item: ShoppingItem }): ReactElement {
  const { t } = useTranslation('shopping');
  const time = useTimeAgo(getSortInstant(item));
  const { myId } = useMembers();
  const getMemberName = useMemberName();
  const field = item.purchasedBy === null ? 'addedBy' : 'purchasedBy';
  const userId = item[field];

  return (
    <RowGroup>
      <ListRow
        leading={<MemberAvatar userId={userId} />}
        title={
          userId === myId
            ? t(`menu.${field}You`)
            : t(`menu.${field}`, { name: getMemberName(userId) })
        }
        subtitle={t('menu.details', {
          category: t(`categories.${item.category}`),
          time,
        })}
      />
    </RowGroup>
  );
}

export function ItemMenu({
  item,
  actions,
  isVisible,
  onAddAgain,
  onClose,
}: ItemMenuProps): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const isEditable = useMembers().canEdit(item.addedBy);
  const isPurchased = item.status === 'purchased';

  const menuActions: (SheetAction | false)[] = [
    !isPurchased && {
      label: t('menu.markPurchased'),
      icon: 'check',
      onPress: () => actions.toggleStatus(item),
    },
    isPurchased && {
      label: t('menu.addAgain'),
      icon: 'cart-plus',
      onPress: onAddAgain,
    },
    isPurchased && {
      label: t('purchased.addAsExpense'),
      icon: 'wallet-outline',
      onPress: () => actions.openExpenseEditor([item]),
    },
    isEditable &&
      !isPurchased && {
        label: t(item.urgent ? 'menu.clearUrgent' : 'menu.markUrgent'),
        icon: item.urgent ? 'flag-off-outline' : 'flag-outline',
        onPress: () => actions.toggleUrgent(item),
      },
    isEditable && {
      label: t('common:edit'),
      icon: 'pencil-outline',
      onPress: () => actions.openEditor(item),
    },
    actions.canDelete(item) && {
      label: t('common:delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => actions.deleteItem(item),
    },
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={item.name}
      onClose={onClose}
      actions={menuActions.filter((action) => action !== false)}
    >
      <ItemDetails item={item} />
    </ActionSheet>
  );
}
