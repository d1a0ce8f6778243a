import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShoppingCategory } from '@/api/types';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { OptionSheet } from '@/components/option-sheet';
import { useTheme } from '@/theme/use-theme';

import { CATEGORY_ICONS, useCategoryOptions } from './use-category-options';

type CategoryChipProps = {
  value: ShoppingCategory;
  onChange: (category: ShoppingCategory) => void;
};

/** Shows the category of the item being typed, and opens the choice of another. */
export function CategoryChip({
  value,
  onChange,
}: CategoryChipProps): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const { tones } = useTheme();
  const options = useCategoryOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('editor.category');
  const valueText = t(`categories.${value}`);

  return (
    <>
      <Chip
        tone="primary"
        icon={CATEGORY_ICONS[value]}
        label={valueText}
        accessibilityLabel={t('common:field.labelWithValue', {
          label,
          value: valueText,
        })}
        trailing={
          <Icon
            name="chevron-down"
            size={15}
            color={tones.primary.foreground}
          />
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
