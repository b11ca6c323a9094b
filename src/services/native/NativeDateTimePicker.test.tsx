import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import type { DateTimePickerProps } from '../types';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function buildPicker(props: Pick<DateTimePickerProps, 'mode' | 'value' | 'onConfirm'>) {
  return (
    <ThemeProvider textScale={1}>
      <NativeDateTimePicker title="Starts" onCancel={jest.fn()} {...props} />
    </ThemeProvider>
  );
}

function renderPicker(mode: DateTimePickerProps['mode'], value: string) {
  const onConfirm = jest.fn();
  render(buildPicker({ mode, value, onConfirm }));
  const { mock } =
    Platform.OS === 'ios' ? jest.mocked(DateTimePicker) : jest.mocked(DateTimePickerAndroid.open);
  return { onConfirm, pickerProps: mock.lastCall?.[0] };
}

test('opens on the given date', () => {
  const { pickerProps } = renderPicker('date', '2027-03-14');

  expect(pickerProps).toMatchObject({ mode: 'date', value: new Date(2027, 2, 14, 12) });
});

test.each([
  ['date', '2027-03-14', '2027-12-25'],
  ['time', '10:00', '19:05'],
] as const)('confirms the picked %s as wall-clock text', (mode, value, expected) => {
  const { onConfirm, pickerProps } = renderPicker(mode, value);

  act(() => pickerProps?.onValueChange?.({} as never, new Date(2027, 11, 25, 19, 5)));
  // Android's dialog has its own OK button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog when its parent renders again', () => {
    renderPicker('date', '2027-03-14');

    screen.rerender(buildPicker({ mode: 'date', value: '2027-03-14', onConfirm: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it unmounts', () => {
    renderPicker('time', '10:00');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
