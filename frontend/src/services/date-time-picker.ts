export interface DateTimePickerProps {
  visible: boolean;
  mode: 'date' | 'time';
  /** The initial selection, in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with its date or its time replaced, according to `mode`. */
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}
