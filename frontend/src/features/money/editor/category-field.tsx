import { type ReactElement, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelect } from '@/components/chip';

import { CATEGORIES } from '../categories';
import type { ExpenseFormControl } from './expense-schema';
import { guessCategory } from './guess-category';

/** In a form that opens without a title, the category follows the title until the user picks one. */
export function CategoryField({
  control,
}: {
  control: ExpenseFormControl;
}): ReactElement {
  const { t } = useTranslation('money');
  const { field } = useController({ control, name: 'category' });
  const title = useWatch({ control, name: 'title' });
  const [isFollowingTitle, setIsFollowingTitle] = useState(title === '');

  useEffect(() => {
    const guessedCategory = guessCategory(title);
    if (isFollowingTitle && guessedCategory !== field.value) {
      field.onChange(guessedCategory);
    }
  }, [field, isFollowingTitle, title]);

  return (
    <ChipSelect
      label={t('editor.category')}
      options={CATEGORIES.map((value) => ({
        value,
        label: t(`category.${value}`),
      }))}
      value={field.value}
      onChange={(category) => {
        setIsFollowingTitle(false);
        field.onChange(category);
      }}
    />
  );
}
