import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';

import { useWrites } from '@/state/hooks/use-writes';
import type { AnyRow } from '@/state/rows/table';
import type { Write } from '@/state/writes/write';

interface RowFormOptions<Values> {
  /** Undefined for a new row. */
  row: AnyRow | undefined;
  schema: z.ZodType<Values, Values>;
  /** Runs once, so that a sync does not change an open form. */
  getInitialValues: () => Values;
  toCreateWrite: (id: string, values: Values) => Write;
  /** Returns null when `edited` equals `original`. */
  toUpdateWrite: (id: string, original: Values, edited: Values) => Write | null;
}

interface RowForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The props of the form's `RowEditorScreen`. */
  editorProps: {
    hasChanges: boolean;
    isDeleted: boolean;
    onSubmit: () => Promise<unknown>;
  };
}

/** A form whose submission creates a row or updates `row`, and then closes the screen. */
export function useRowForm<Values extends FieldValues>({
  row,
  schema,
  getInitialValues,
  toCreateWrite,
  toUpdateWrite,
}: RowFormOptions<Values>): RowForm<Values> {
  const navigation = useNavigation();
  const { enqueueWrites, generateId } = useWrites();
  const [initialValues] = useState(getInitialValues);
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });
  const { isDirty } = useFormState({ control: form.control });

  async function saveRow(values: Values): Promise<void> {
    const write = row
      ? toUpdateWrite(row.id, initialValues, values)
      : toCreateWrite(generateId(), values);
    if (write) await enqueueWrites(write);
    navigation.goBack();
  }

  return {
    form,
    editorProps: {
      hasChanges: isDirty,
      isDeleted: Boolean(row?.deletedAt),
      onSubmit: form.handleSubmit(saveRow),
    },
  };
}
