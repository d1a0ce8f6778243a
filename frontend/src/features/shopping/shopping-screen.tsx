import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { HomeContent } from '@/household/home-content';
import { useRowMenu } from '@/household/use-row-menu';
import { useWriteGuard } from '@/household/use-write-guard';
import { useAccess } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';
import { useHomeLoadState } from '@/state/hooks/use-sync-status';

import { EmptyList } from './empty-list';
import { ItemList } from './item-list';
import { ItemMenu } from './item-menu';
import { QuickAddBar } from './quick-add-bar';
import { type NewItem, useAddItem } from './use-add-item';
import { useItemActions } from './use-item-actions';
import { useShoppingItems } from './use-shopping-items';

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useShoppingItems();
  const actions = useItemActions(items.holdOrder);
  const addItem = useAddItem();
  const guardWrite = useWriteGuard();
  const { isReadOnly } = useAccess();
  const { status } = useHomeLoadState();
  const menu = useRowMenu();
  const menuItem = useRow('shoppingItems', menu.rowId);

  function addItemIfAllowed({ name, quantity, category }: NewItem): void {
    guardWrite(() => addItem({ name, quantity, category, urgent: false }));
  }

  return (
    <Screen
      title={t('tabs.shopping')}
      footer={
        status === 'ready' &&
        !isReadOnly && <QuickAddBar items={items.all} onAdd={addItem} />
      }
    >
      <HomeContent>
        <ItemList
          items={items}
          actions={actions}
          onOpenMenu={menu.openMenu}
          emptyState={<EmptyList onAdd={addItemIfAllowed} />}
        />
      </HomeContent>
      {menuItem && (
        <ItemMenu
          item={menuItem}
          actions={actions}
          isVisible={menu.isOpen && menuItem.deletedAt === null}
          onAddAgain={() => addItemIfAllowed(menuItem)}
          onClose={menu.closeMenu}
        />
      )}
    </Screen>
  );
}
