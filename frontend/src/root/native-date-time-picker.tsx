import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useTheme } from '@/theme/use-theme';

/** iOS provides only the control, so the app supplies the sheet and its button. */
function IosPickerSheet(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(props.value);

  return (
    <Sheet
      isVisible
      title={t(`picker.${props.mode}`)}
      onClose={props.onDismiss}
    >
      <DateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.control}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={t('done')} onPress={() => props.onConfirm(selection)} />
    </Sheet>
  );
}

function AndroidPickerDialog(props: DateTimePickerProps): null {
  // Opening again resets the selection, so a re-render with new props must not do it.
  const [{ mode, value, minimumDate, maximumDate }] = useState(props);
  const confirmDate = useEffectEvent(props.onConfirm);
  const dismissDialog = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minimumDate, maximumDate]);

  return null;
}

export function NativeDateTimePicker(
  props: DateTimePickerProps,
): ReactElement | null {
  const Picker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;
  return props.visible ? <Picker key={props.mode} {...props} /> : null;
}

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
