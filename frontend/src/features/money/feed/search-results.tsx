import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { HomeStatus } from '@/household/home-status';

import { EmptyFeed } from './empty-feed';
import type { FeedEntry } from './feed-entries';
import { filterFeed, type FeedFilter } from './feed-filter';
import { FeedList } from './feed-list';
import { useSearchIndex } from './use-search-index';

type SearchResultsProps = {
  entries: readonly FeedEntry[];
  filter: FeedFilter;
  onClear: () => void;
};

export const SearchResults = memo(function SearchResults({
  entries,
  filter,
  onClear,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const searchIndex = useSearchIndex(entries);
  const matches = useMemo(
    () => filterFeed(searchIndex, filter),
    [searchIndex, filter],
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
      entries={matches}
      header={<HomeStatus />}
      emptyState={entries.length === 0 ? <EmptyFeed /> : noMatches}
    />
  );
});
