import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CheckIndicator } from '@/components/checkbox';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { SwipeRow } from '@/components/swipe-row';
import { Touchable } from '@/components/touchable';
import { MemberAvatar } from '@/household/member-avatar';
import { RowStatus } from '@/household/row-status';
import { useRow } from '@/state/hooks/use-rows';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useTheme } from '@/theme/use-theme';

import type { ItemActions } from './use-item-actions';

const COUNT_PATTERN = /^[x×]? ?(\d+)$/i;

type ItemRowProps = {
  itemId: string;
  actions: ItemActions;
  onOpenMenu: (itemId: string) => void;
};

/** Reads its own item, so that it shows a tick while the list still holds its order. */
export const ItemRow = memo(function ItemRow({
  itemId,
  actions,
  onOpenMenu,
}: ItemRowProps): ReactElement | null {
  const { t } = useTranslation('shopping');
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const item = useRow('shoppingItems', itemId);
  if (!item) return null;

  const isPurchased = item.status === 'purchased';
  // Large text leaves no room for the marker, and the section's title already says "Urgent".
  const hasUrgentMarker = item.urgent && !isPurchased && !isLargeText;
  const count = COUNT_PATTERN.exec(item.quantity)?.[1];
  // A no-break space keeps a number on one line with its unit.
  const quantity = item.quantity.replace(/([\d×]) /g, '$1\u00A0');

  return (
    <SwipeRow
      isEnabled={actions.canDelete(item)}
      onDelete={() => actions.deleteItem(item)}
    >
      {(accessibilityActions) => (
        <ListRow
          {...accessibilityActions}
          role="checkbox"
          isChecked={isPurchased}
          isStruckThrough={isPurchased}
          title={item.name}
          titleSuffix={count ? t('count', { value: count }) : quantity}
          onPress={() => actions.toggleStatus(item)}
          onLongPress={() => onOpenMenu(item.id)}
          leading={<CheckIndicator isChecked={isPurchased} />}
          trailing={
            <>
              <RowStatus collection="shoppingItems" id={item.id} isIconOnly />
              {hasUrgentMarker &&
                (isNarrow ? (
                  <Icon
                    name="flag"
                    size={18}
                    color={colors.error}
                    label={t('urgent')}
                  />
                ) : (
                  <Badge label={t('urgent')} tone="error" />
                ))}
            </>
          }
          isControlInline
          trailingControl={
            <Touchable
              aria-label={t('menu.open', { name: item.name })}
              onPress={() => onOpenMenu(item.id)}
              style={styles.menuButton}
            >
              <MemberAvatar
                userId={item.purchasedBy ?? item.addedBy}
                size="small"
              />
            </Touchable>
          }
        />
      )}
    </SwipeRow>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  // The margins cancel the part of the touch target that extends past the avatar.
  menuButton: {
    alignItems: 'center',
    marginLeft: -spacing.xs,
    marginRight: -spacing.sm,
  },
}));
