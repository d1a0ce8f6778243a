import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRows } from '@/state/hooks/use-rows';

import { Tile } from './tile';

/** More names than the caption's two lines can hold. */
const MAX_NAME_COUNT = 12;

export function ShoppingTile(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const items = useRows('shoppingItems');
  const { pendingCount, urgentNames } = useMemo(() => {
    const pendingItems = items.filter(({ status }) => status === 'pending');
    return {
      pendingCount: pendingItems.length,
      urgentNames: pendingItems
        .filter(({ urgent }) => urgent)
        .map(({ name }) => name),
    };
  }, [items]);

  function openShopping(): void {
    navigation.navigate('Tabs', { screen: 'Shopping' });
  }

  if (urgentNames.length === 0) {
    return (
      <Tile
        icon="cart-outline"
        tone={pendingCount > 0 ? 'success' : 'neutral'}
        title={t('shopping.noUrgent')}
        caption={
          pendingCount > 0
            ? t('shopping.pending', { count: pendingCount })
            : t('shopping.empty')
        }
        onPress={openShopping}
      />
    );
  }
  return (
    <Tile
      icon="cart-outline"
      tone="error"
      title={t('shopping.urgent', { count: urgentNames.length })}
      caption={urgentNames
        .slice(0, MAX_NAME_COUNT)
        .join(t('common:list.separator'))}
      onPress={openShopping}
    />
  );
}
