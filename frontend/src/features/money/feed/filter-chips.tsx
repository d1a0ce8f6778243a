import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/chip';
import { useMemberOptions } from '@/household/use-member-options';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';

import { CATEGORIES, CATEGORY_TILES } from '../categories';
import { useMemberPhrases } from '../use-member-phrases';
import type { FeedFilter } from './feed-filter';
import type { FeedMonth } from './feed-months';
import { FilterChip } from './filter-chip';

const KINDS = ['expense', 'settlement', 'deleted'] as const;

type FilterChipsProps = {
  filter: FeedFilter;
  months: readonly FeedMonth[];
  onChange: (filter: FeedFilter) => void;
};

export function FilterChips({
  filter,
  months,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormatters();
  const { getInlineName } = useMemberPhrases();
  const memberOptions = useMemberOptions(
    useMembers().all.map((member) => member.userId),
  );

  return (
    <ChipRow layout="scroll">
      <FilterChip
        label={t('search.month.label')}
        anyLabel={t('search.month.any')}
        value={filter.month}
        listOptions={() =>
          months.map(({ month }) => ({
            value: month,
            label: formatMonth(month),
          }))
        }
        onChange={(month) => onChange({ ...filter, month })}
      />
      <FilterChip
        label={t('search.category.label')}
        anyLabel={t('search.category.any')}
        value={filter.category}
        listOptions={() =>
          CATEGORIES.map((value) => ({
            value,
            label: t(`category.${value}`),
            icon: CATEGORY_TILES[value].icon,
          }))
        }
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterChip
        label={t('search.payer.label')}
        anyLabel={t('search.payer.any')}
        activeLabel={t('paidBy', { name: getInlineName(filter.payerId) })}
        value={filter.payerId}
        listOptions={() => memberOptions}
        onChange={(payerId) => onChange({ ...filter, payerId })}
      />
      <FilterChip
        label={t('search.kind.label')}
        anyLabel={t('search.kind.any')}
        value={filter.kind}
        listOptions={() =>
          KINDS.map((value) => ({ value, label: t(`search.kind.${value}`) }))
        }
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </ChipRow>
  );
}
