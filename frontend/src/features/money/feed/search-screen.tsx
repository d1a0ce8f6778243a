import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import type { ScreenProps } from '@/navigation/params';
import { createStylesHook } from '@/theme/create-styles-hook';

import { EmptyFeed } from './empty-feed';
import { groupByMonth } from './feed-entries';
import { EMPTY_FILTER, filterFeed } from './feed-filter';
import { FeedList } from './feed-list';
import { FilterChips } from './filter-chips';
import { useFeedEntries } from './use-feed-entries';
import { useSearchIndex } from './use-search-index';

export function SearchScreen({
  route: { params },
}: ScreenProps<'ExpenseSearch'>): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const styles = useStyles();
  const entries = useFeedEntries();
  const searchIndex = useSearchIndex(entries);
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...params });
  const matches = useMemo(
    () => filterFeed(searchIndex, filter),
    [searchIndex, filter],
  );
  const months = useMemo(
    () => groupByMonth(entries).map(({ month }) => month),
    [entries],
  );

  const query = filter.query.trim();
  const noMatches = (
    <EmptyState
      isCompact
      illustration="search"
      title={t('common:noResults.title')}
      message={
        query ? t('common:noResults.message', { query }) : t('search.noMatches')
      }
      action={{
        label: t('search.clear'),
        onPress: () => setFilter(EMPTY_FILTER),
      }}
    />
  );

  return (
    <Screen title={t('search.title')} leading="back">
      <View style={styles.controls}>
        <SearchField
          label={t('search.field')}
          value={filter.query}
          autoFocus={params === undefined}
          onChangeText={(text) => setFilter({ ...filter, query: text })}
        />
        <FilterChips filter={filter} months={months} onChange={setFilter} />
      </View>
      <HomeContent>
        <FeedList
          entries={matches}
          header={<HomeStatus />}
          emptyState={entries.length === 0 ? <EmptyFeed /> : noMatches}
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
