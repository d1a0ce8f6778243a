import { useState } from 'react';
import type { ReactElement } from 'react';

import type { SelectProps } from './option';
import { OptionSheet } from './option-sheet';
import { PickerField } from './picker-field';

type SelectFieldProps<Value extends string | number> = SelectProps<Value> & {
  placeholder?: string;
  /** Makes the option list searchable. */
  searchLabel?: string;
  isDisabled?: boolean;
};

/** A picker field that opens an option sheet. It belongs inside a `FieldGroup`. */
export function SelectField<Value extends string | number>({
  placeholder,
  isDisabled,
  ...selectProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = selectProps;

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...selectProps}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
