import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

type CheckIndicatorProps = { isChecked: boolean; shape?: 'round' | 'square' };

/** The visual state alone, for a row that is itself the checkbox or the radio button. */
export function CheckIndicator({
  isChecked,
  shape = 'round',
}: CheckIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View
      style={[styles.indicator, styles[shape], isChecked && styles.checked]}
    >
      {isChecked && <Icon name="check" size={17} color={colors.onPrimary} />}
    </View>
  );
}

type CheckboxProps = CheckIndicatorProps & {
  label: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  isChecked,
  shape,
  onChange,
  isDisabled = false,
}: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <CheckIndicator isChecked={isChecked} shape={shape} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, opacity }) => ({
  target: { alignItems: 'center' },
  disabled: { opacity: opacity.disabled },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onSurfaceVariant,
  },
  round: { width: 26, height: 26, borderRadius: radius.full },
  square: { width: 22, height: 22, borderRadius: radius.badge - 1 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
