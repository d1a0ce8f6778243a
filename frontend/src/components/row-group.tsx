import { Children, isValidElement } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** One slice of a grouped card. Adjacent slices look like one card, also as separate list items. */
export function GroupedRow({
  position,
  children,
}: PropsWithChildren<{ position: RowPosition }>): ReactElement {
  const styles = useStyles();
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';

  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.divider,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} position={getRowPosition(index, rows.length)}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: shadow.card,
  },
}));
