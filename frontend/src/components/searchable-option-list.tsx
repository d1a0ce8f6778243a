import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSearchText } from '@/i18n/normalize-search-text';
import { createStylesHook } from '@/theme/create-styles-hook';

import { EmptyState } from './empty-state';
import { GroupedList } from './grouped-list';
import type { SelectProps } from './option';
import { OptionRow } from './option-row';
import { SearchField } from './search-field';

/** A single-select list, filtered by label and description. `label` names the search field. */
export function SearchableOptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const terms = normalizeSearchText(query).split(' ');
  const matches = options.filter((option) => {
    const text = normalizeSearchText(
      `${option.label} ${option.description ?? ''}`,
    );
    return terms.every((term) => text.includes(term));
  });
  const selectedFirst = [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ];

  return (
    <>
      <View style={styles.search}>
        <SearchField label={label} value={query} onChangeText={setQuery} />
      </View>
      <GroupedList
        sections={[{ key: 'options', items: selectedFirst }]}
        getItemKey={(option) => String(option.value)}
        renderItem={(option) => (
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="search"
            title={t('noResults.title')}
            message={t('noResults.message', { query: query.trim() })}
          />
        }
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
