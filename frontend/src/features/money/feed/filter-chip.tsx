import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';

import { ANY } from './feed-filter';

type FilterChipProps<Value extends string> = {
  label: string;
  /** The label of the `ANY` option. */
  anyLabel: string;
  /** Returns the other options. It is not called while the filter is inactive and its sheet closed. */
  listOptions: () => Option<Value>[];
  /** Shown in place of the selected option's label while the filter is active. */
  activeLabel?: string;
  value: Value | typeof ANY;
  onChange: (value: Value | typeof ANY) => void;
};

/** Shows the filter's name while its value is `ANY`, and the selected option otherwise. */
export function FilterChip<Value extends string>({
  label,
  anyLabel,
  listOptions,
  activeLabel,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== ANY;
  const options: Option<Value | typeof ANY>[] = [
    { value: ANY, label: anyLabel },
    ...(isOpen || isActive ? listOptions() : []),
  ];
  const valueLabel =
    options.find((option) => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={isActive ? (activeLabel ?? valueLabel) : label}
        accessibilityLabel={t('field.labelWithValue', {
          label,
          value: valueLabel,
        })}
        tone={isActive ? 'primary' : undefined}
        trailing={<Icon name="chevron-down" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
