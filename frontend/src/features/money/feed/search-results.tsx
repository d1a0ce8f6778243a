import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { HomeStatus } from '@/household/home-status';

import { EmptyFeed } from './empty-feed';
import { filterFeed, type FeedFilter } from './feed-filter';
import { FeedList } from './feed-list';
import type { FeedMonth } from './feed-months';
import { useSearchIndex } from './use-search-index';

type SearchResultsProps = {
  months: readonly FeedMonth[];
  filter: FeedFilter;
  onClear: () => void;
};

export const SearchResults = memo(function SearchResults({
  months,
  filter,
  onClear,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const searchIndex = useSearchIndex(months);
  const matches = useMemo(
    () => filterFeed(months, filter, searchIndex),
    [months, filter, searchIndex],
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
        onPress: onClear,
      }}
    />
  );

  return (
    <FeedList
      months={matches}
      header={<HomeStatus />}
      emptyState={months.length === 0 ? <EmptyFeed /> : noMatches}
    />
  );
});
