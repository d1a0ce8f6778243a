import type { ReactElement } from 'react';

import { CheckIndicator } from './checkbox';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import type { Option } from './option';

type OptionRowProps = {
  option: Option<string | number>;
  isSelected: boolean;
  onSelect: () => void;
};

/** One radio button of a single-select list. */
export function OptionRow({
  option,
  isSelected,
  onSelect,
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={option.label}
      subtitle={option.description}
      leading={
        option.leading ?? (option.icon && <IconTile icon={option.icon} />)
      }
      trailing={<CheckIndicator isChecked={isSelected} />}
      onPress={onSelect}
    />
  );
}
