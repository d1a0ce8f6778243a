import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { usePaintedValue } from '@/components/use-painted-value';
import { HomeContent } from '@/household/home-content';
import type { ScreenProps } from '@/navigation/params';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { EMPTY_FILTER } from './feed-filter';
import { FilterChips } from './filter-chips';
import { SearchResults } from './search-results';
import { useFeedMonths } from './use-feed-months';

export function SearchScreen({
  route: { params },
}: ScreenProps<'ExpenseSearch'>): ReactElement {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const months = useFeedMonths();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...params });
  const paintedFilter = usePaintedValue(filter);
  const clearFilter = useCallback(() => setFilter(EMPTY_FILTER), []);

  return (
    <Screen title={t('search.title')} leading="back">
      <View style={styles.controls}>
        <SearchField
          label={t(isLargeText ? 'search.title' : 'search.field')}
          value={filter.query}
          autoFocus={params === undefined}
          onChangeText={(text) => setFilter({ ...filter, query: text })}
        />
        <FilterChips filter={filter} months={months} onChange={setFilter} />
      </View>
      <HomeContent>
        <SearchResults
          months={months}
          filter={paintedFilter}
          onClear={clearFilter}
        />
      </HomeContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
