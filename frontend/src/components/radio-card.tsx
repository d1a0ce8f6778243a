import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { CheckIndicator } from './checkbox';
import { ListRow } from './list-row';
import type { ListRowProps } from './list-row';

type RadioCardProps = Pick<
  ListRowProps,
  'title' | 'titleAccessory' | 'subtitle' | 'trailing' | 'isDisabled'
> & {
  isSelected: boolean;
  onSelect: () => void;
};

/** A prominent choice that is outlined while selected. */
export function RadioCard({
  isSelected,
  onSelect,
  ...rowProps
}: RadioCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <ListRow
        {...rowProps}
        role="radio"
        isChecked={isSelected}
        onPress={onSelect}
        leading={<CheckIndicator isChecked={isSelected} />}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  selected: { borderColor: colors.primary },
}));
