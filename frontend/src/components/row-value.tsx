import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './app-text';

type RowValueProps = { value: string; caption?: string; color?: ColorName };

/** An amount with an optional caption, for the `trailing` slot of a row. */
export function RowValue({
  value,
  caption,
  color,
}: RowValueProps): ReactElement {
  return (
    <View>
      <AppText
        variant="row"
        weight="bold"
        color={color}
        align="right"
        isTabular
      >
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" align="right">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
