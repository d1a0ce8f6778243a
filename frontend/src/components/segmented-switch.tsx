import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import type { SelectProps } from './option';
import { Touchable } from './touchable';

export function SegmentedSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                maxFontSizeMultiplier={1.6}
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SEGMENT_INSET,
    borderRadius: radius.chip + SEGMENT_INSET,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flex: 1, paddingVertical: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.primary },
}));
