import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onConfirm: (date: Date) => void): ReactElement {
  return (
    <NativeDateTimePicker
      visible
      mode="date"
      value={new Date(2027, 0, 11)}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

function selectDate(date: Date): void {
  if (Platform.OS === 'ios') {
    fireEvent(
      screen.UNSAFE_getByProps({ display: 'inline' }),
      'valueChange',
      {},
      date,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    const options = jest.mocked(DateTimePickerAndroid.open).mock.calls[0]?.[0];
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    act(() => options?.onValueChange?.(event, date));
  }
}

it('passes the selected date to the latest onConfirm', () => {
  const selectedDate = new Date(2027, 1, 1);
  const latestOnConfirm = jest.fn();
  renderWithProviders(createPicker(jest.fn()));
  screen.rerender(createPicker(latestOnConfirm));

  selectDate(selectedDate);

  expect(latestOnConfirm).toHaveBeenCalledWith(selectedDate);
});
