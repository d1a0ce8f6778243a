import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/chip';
import { useMemberOptions } from '@/household/use-member-options';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';

import { CATEGORIES, CATEGORY_TILES } from '../categories';
import { ANY, type FeedFilter } from './feed-filter';
import { FilterChip } from './filter-chip';

const KINDS = [ANY, 'expense', 'settlement', 'deleted'] as const;

type FilterChipsProps = {
  filter: FeedFilter;
  /** The selectable months, as `YYYY-MM`. */
  months: readonly string[];
  onChange: (filter: FeedFilter) => void;
};

export function FilterChips({
  filter,
  months,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormatters();
  const memberOptions = useMemberOptions(
    useMembers().all.map((member) => member.userId),
  );

  return (
    <ChipRow layout="scroll">
      <FilterChip
        label={t('search.month.label')}
        value={filter.month}
        options={[
          { value: ANY, label: t('search.month.any') },
          ...months.map((value) => ({ value, label: formatMonth(value) })),
        ]}
        onChange={(month) => onChange({ ...filter, month })}
      />
      <FilterChip<FeedFilter['category']>
        label={t('search.category.label')}
        value={filter.category}
        options={[
          { value: ANY, label: t('search.category.any') },
          ...CATEGORIES.map((value) => ({
            value,
            label: t(`category.${value}`),
            icon: CATEGORY_TILES[value].icon,
          })),
        ]}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterChip
        label={t('search.payer.label')}
        value={filter.payerId}
        options={[
          { value: ANY, label: t('search.payer.any') },
          ...memberOptions,
        ]}
        onChange={(payerId) => onChange({ ...filter, payerId })}
      />
      <FilterChip
        label={t('search.kind.label')}
        value={filter.kind}
        options={KINDS.map((value) => ({
          value,
          label: t(`search.kind.${value}`),
        }))}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </ChipRow>
  );
}
