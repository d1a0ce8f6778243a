import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { AppText } from './app-text';

type RowValueProps = { value: string; caption?: string; color?: ColorName };

/** An amount with an optional caption, for the `trailing` slot of a row. */
export function RowValue({
  value,
  caption,
  color,
}: RowValueProps): ReactElement {
  // Large text moves the value below the title of its row.
  const align = useIsLargeText() ? 'left' : 'right';

  return (
    <View>
      <AppText
        variant="row"
        weight="bold"
        color={color}
        align={align}
        isTabular
      >
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" align={align}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
