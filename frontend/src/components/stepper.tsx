import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

type StepperProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tonal"
        icon="minus"
        label={t('field.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="row"
        weight="bold"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        variant="tonal"
        icon="plus"
        label={t('field.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: spacing.xxl },
}));
