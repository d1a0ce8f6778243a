import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      isLabelHidden
      icon="magnify"
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="onSurfaceVariant"
            label={t('clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
