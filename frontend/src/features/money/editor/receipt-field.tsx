import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Expense } from '@/api/types';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { PhotoSourceSheet } from '@/components/photo-source-sheet';
import { PhotoThumbnail } from '@/components/photo-thumbnail';
import { RowGroup } from '@/components/row-group';
import { useRowPhoto } from '@/state/hooks/use-photo';
import { createStylesHook } from '@/theme/create-styles-hook';

import type { ExpenseFormControl } from './expense-schema';

type ReceiptFieldProps = {
  control: ExpenseFormControl;
  /** Undefined for a new expense. */
  expense: Expense | undefined;
  isSheetOpen: boolean;
  onSheetOpenChange: (isOpen: boolean) => void;
};

/** Renders no row until the expense has a receipt. */
export function ReceiptField({
  control,
  expense,
  isSheetOpen,
  onSheetOpenChange,
}: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const { field } = useController({ control, name: 'receipt' });
  const storedPhoto = useRowPhoto(expense, 'full');
  const { pickedUri, isStoredRemoved } = field.value;
  const hasStoredPhoto = storedPhoto.status !== 'none';
  const hasReceipt = pickedUri !== null || (hasStoredPhoto && !isStoredRemoved);
  const source = pickedUri === null ? storedPhoto.source : { uri: pickedUri };

  function removeReceipt(): void {
    field.onChange({ pickedUri: null, isStoredRemoved: hasStoredPhoto });
  }

  return (
    <>
      {hasReceipt && (
        <RowGroup>
          <ListRow
            title={t('receipt.title')}
            subtitle={t('receipt.tapToChange')}
            accessibilityLabel={t('receipt.change')}
            onPress={() => onSheetOpenChange(true)}
            leadingControl={
              <View style={styles.thumbnail}>
                <PhotoThumbnail
                  label={t('receipt.title')}
                  source={source ?? undefined}
                />
              </View>
            }
            isControlInline
            trailingControl={
              <IconButton
                icon="trash-can-outline"
                color="onSurfaceVariant"
                label={t('receipt.remove')}
                onPress={removeReceipt}
              />
            }
          />
        </RowGroup>
      )}
      <PhotoSourceSheet
        title={t(hasReceipt ? 'receipt.change' : 'receipt.add')}
        isVisible={isSheetOpen}
        onClose={() => onSheetOpenChange(false)}
        onPick={(uri) =>
          field.onChange({ pickedUri: uri, isStoredRemoved: false })
        }
      />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  thumbnail: { padding: spacing.sm },
}));
