import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import type { ShoppingCategory, ShoppingItem } from '@/api/types';
import { ChipRow } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';
import { LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { CategoryChip } from './category-chip';
import {
  createItemHistory,
  findCategory,
  listSuggestions,
} from './item-history';
import { parseQuickAdd, type ParsedItem } from './parse-quick-add';
import { SuggestionChip } from './suggestion-chip';
import type { AddItem } from './use-add-item';

interface Draft {
  text: string;
  isFlagged: boolean;
  /** Null until the user overrides the remembered or guessed category. */
  category: ShoppingCategory | null;
}

const EMPTY_DRAFT: Draft = { text: '', isFlagged: false, category: null };

type QuickAddBarProps = {
  /** Ordered newest first. */
  items: readonly ShoppingItem[];
  onAdd: AddItem;
};

function useLengthError({ name, quantity }: ParsedItem): string | undefined {
  const { t } = useTranslation('shopping');

  if (countCodePoints(name) > LIMITS.itemName) {
    return t('quickAdd.nameTooLong', { count: LIMITS.itemName });
  }
  if (countCodePoints(quantity) > LIMITS.itemQuantity) {
    return t('quickAdd.quantityTooLong', { count: LIMITS.itemQuantity });
  }
  return undefined;
}

export function QuickAddBar({ items, onAdd }: QuickAddBarProps): ReactElement {
  const { t } = useTranslation('shopping');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  const history = useMemo(() => createItemHistory(items), [items]);
  const parsedItem = parseQuickAdd(draft.text);
  const suggestions = listSuggestions(history, parsedItem.name);
  const error = useLengthError(parsedItem);
  const hasName = parsedItem.name !== '';
  const urgent = draft.isFlagged || parsedItem.urgent;

  function getCategory(name: string): ShoppingCategory {
    return draft.category ?? findCategory(history, name);
  }

  async function addItem(name: string): Promise<void> {
    setDraft(EMPTY_DRAFT);
    const category = getCategory(name);
    if (!(await onAdd({ ...parsedItem, name, urgent, category }))) {
      setDraft(draft);
    }
  }

  function submitDraft(): void {
    if (hasName && error === undefined) void addItem(parsedItem.name);
  }

  function updateText(text: string): void {
    setDraft({ ...draft, text, category: text === '' ? null : draft.category });
  }

  return (
    <>
      {(hasName || suggestions.length > 0) && (
        <ChipRow layout="scroll">
          {hasName && (
            <CategoryChip
              value={getCategory(parsedItem.name)}
              onChange={(category) => setDraft({ ...draft, category })}
            />
          )}
          {error === undefined &&
            suggestions.map(({ name }) => (
              <SuggestionChip
                key={name}
                name={name}
                onPress={() => void addItem(name)}
              />
            ))}
        </ChipRow>
      )}
      <TextField
        ref={input}
        isLabelHidden
        label={t('quickAdd.label')}
        placeholder={t(isNarrow ? 'quickAdd.label' : 'quickAdd.placeholder')}
        value={draft.text}
        error={error}
        onChangeText={updateText}
        onSubmitEditing={submitDraft}
        // The keyboard stays open for the next item, and closes on Return in an empty field.
        submitBehavior={hasName ? 'submit' : 'blurAndSubmit'}
        returnKeyType="done"
        autoComplete="off"
        trailing={
          <View style={styles.controls}>
            <IconButton
              icon={urgent ? 'flag' : 'flag-outline'}
              color={urgent ? 'error' : 'onSurfaceVariant'}
              label={t('urgent')}
              isChecked={urgent}
              onPress={() => setDraft({ ...draft, isFlagged: !urgent })}
            />
            <IconButton
              icon="plus"
              variant="filled"
              label={t('quickAdd.submit')}
              onPress={hasName ? submitDraft : () => input.current?.focus()}
            />
          </View>
        }
      />
    </>
  );
}

const useStyles = createStylesHook(() => ({
  controls: { flexDirection: 'row' },
}));
