import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import type { SelectProps } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';

import { ANY } from './feed-filter';

/** Shows the filter's name while its value is `ANY`, and the selected option otherwise. */
export function FilterChip<Value extends string>(
  props: SelectProps<Value>,
): ReactElement {
  const { label, options, value } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== ANY;
  const valueLabel =
    options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={isActive ? valueLabel : label}
        accessibilityLabel={t('field.labelWithValue', {
          label,
          value: valueLabel,
        })}
        tone={isActive ? 'primary' : undefined}
        trailing={<Icon name="chevron-down" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...props}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
