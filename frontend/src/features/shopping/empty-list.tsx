import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';

import { guessCategory } from './categories';
import { SuggestionChip } from './suggestion-chip';
import type { NewItem } from './use-add-item';

const SUGGESTED_ITEMS = ['milk', 'bread', 'toiletPaper'] as const;

export function EmptyList({
  onAdd,
}: {
  onAdd: (item: NewItem) => void;
}): ReactElement {
  const { t } = useTranslation('shopping');
  const names = SUGGESTED_ITEMS.map((starter) =>
    t(`empty.starters.${starter}`),
  );

  return (
    <EmptyState
      illustration="shopping"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <AppText variant="caption" align="center">
        {t('empty.startWith')}
      </AppText>
      <ChipRow layout="center">
        {names.map((name) => (
          <SuggestionChip
            key={name}
            name={name}
            onPress={() =>
              onAdd({
                name,
                quantity: '',
                urgent: false,
                category: guessCategory(name),
              })
            }
          />
        ))}
      </ChipRow>
    </EmptyState>
  );
}
