import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectProps } from './option';
import { OptionRow } from './option-row';
import { RowGroup } from './row-group';
import { SearchableOptionList } from './searchable-option-list';
import { Sheet } from './sheet';

type OptionSheetProps<Value extends string | number> = SelectProps<Value> & {
  isVisible: boolean;
  onClose: () => void;
  /** Adds a search field with this label, for long lists. */
  searchLabel?: string;
};

/** A single-select sheet that closes on selection. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isVisible,
  onClose,
  searchLabel,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={label}
      onClose={onClose}
      isFullHeight={searchLabel !== undefined}
    >
      {searchLabel === undefined ? (
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                option={option}
                isSelected={option.value === value}
                onSelect={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      ) : (
        <SearchableOptionList
          label={searchLabel}
          options={options}
          value={value}
          onChange={selectValue}
        />
      )}
    </Sheet>
  );
}
