import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/types';
import { FormTextField } from '@/components/form-text-field';
import { IconTile } from '@/components/icon-tile';
import { FieldGroup } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { SelectField } from '@/components/select-field';
import { SwitchRow } from '@/components/switch-row';
import { getChangedFields } from '@/domain/changed-fields';
import { LIMITS } from '@/domain/limits';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowEditorScreen } from '@/household/row-editor-screen';
import type { ScreenProps } from '@/navigation/params';
import { useRow, useRows } from '@/state/hooks/use-rows';
import { useWrites } from '@/state/hooks/use-writes';

import { findItemByName, getItemKey } from './item-key';
import { createItemSchema, type ItemFields } from './item-schema';
import { useCategoryOptions } from './use-category-options';

function ItemForm({ item }: { item: ShoppingItem }): ReactElement {
  const { t, i18n } = useTranslation('shopping');
  const navigation = useNavigation();
  const { enqueueWrites } = useWrites();
  const items = useRows('shoppingItems');
  const categoryOptions = useCategoryOptions();
  const [original] = useState<ItemFields>(() => {
    const { name, quantity, category, urgent } = item;
    return { name, quantity, category, urgent };
  });
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: original,
    resolver: zodResolver(createItemSchema(i18n.t, isNameInUse)),
  });
  const { isDirty } = useFormState({ control });

  function isNameInUse(name: string): boolean {
    const isRenamed = getItemKey(name) !== getItemKey(original.name);
    if (!isRenamed || item.status === 'purchased') return false;
    const otherPendingItems = items.filter(
      ({ id, status }) => status === 'pending' && id !== item.id,
    );
    return findItemByName(otherPendingItems, name) !== undefined;
  }

  async function saveItem(fields: ItemFields): Promise<void> {
    const body = getChangedFields(original, fields);
    if (body)
      await enqueueWrites({ type: 'updateShoppingItem', id: item.id, body });
    navigation.goBack();
  }

  return (
    <RowEditorScreen
      title={t('editor.title')}
      hasChanges={isDirty}
      isDeleted={item.deletedAt !== null}
      onSubmit={handleSubmit(saveItem)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        limit={LIMITS.itemName}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <FormTextField
        control={control}
        name="quantity"
        label={t('editor.quantity')}
        placeholder={t('editor.quantityPlaceholder')}
        limit={LIMITS.itemQuantity}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldGroup>
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <SelectField
              label={t('editor.category')}
              options={categoryOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </FieldGroup>
      <RowGroup>
        <Controller
          control={control}
          name="urgent"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title={t('urgent')}
              subtitle={t('editor.urgentHint')}
              leading={<IconTile icon="flag-outline" tone="error" />}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </RowGroup>
    </RowEditorScreen>
  );
}

export function ItemEditorScreen({
  route,
}: ScreenProps<'ShoppingItemEditor'>): ReactElement {
  const { t } = useTranslation('shopping');
  const item = useRow('shoppingItems', route.params.itemId);

  return item ? (
    <ItemForm item={item} />
  ) : (
    <MissingRowScreen title={t('editor.title')} leading="close" />
  );
}
