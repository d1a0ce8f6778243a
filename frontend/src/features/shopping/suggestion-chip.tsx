import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';

type SuggestionChipProps = { name: string; onPress: () => void };

export function SuggestionChip({
  name,
  onPress,
}: SuggestionChipProps): ReactElement {
  const { t } = useTranslation('shopping');

  return (
    <Chip
      icon="plus"
      label={name}
      accessibilityLabel={t('quickAdd.suggestion', { name })}
      onPress={onPress}
    />
  );
}
