import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DatePicker from '../../../src/device/native/views/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const onPick = jest.fn();
const onDismiss = jest.fn();

function open(props) {
  render(<DatePicker onPick={onPick} onDismiss={onDismiss} {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("a day and its bounds are in the phone's zone", () => {
  const dialog = open({
    mode: 'date',
    value: '2026-10-15',
    min: '2026-10-10',
    max: '2026-10-29',
  });
  dialog.onValueChange({}, new Date(2026, 9, 20, 12));

  expect(dialog).toMatchObject({
    timeZoneName: undefined,
    value: new Date(2026, 9, 15, 12),
    minimumDate: new Date(2026, 9, 10, 12),
    maximumDate: new Date(2026, 9, 29, 12),
  });
  expect(onPick.mock.calls).toEqual([['2026-10-20']]);
});

test.each([
  ['08:00', '09:00'],
  ['12:05', '12:05'],
  ['23:00', '18:30'],
])('%s between 09:00 and 18:30 gives %s', (chosen, picked) => {
  const dialog = open({
    mode: 'time',
    value: '10:00',
    min: '09:00',
    max: '18:30',
  });
  dialog.onValueChange({}, new Date(`2026-03-29T${chosen}:00Z`));

  expect(dialog.timeZoneName).toBe('UTC');
  expect(dialog.value.getUTCHours()).toBe(10);
  expect(onPick).toHaveBeenCalledWith(picked);
});

test('with no value it opens on the allowed day nearest today', () => {
  const dialog = open({ mode: 'date', value: '', min: '2999-01-05' });

  expect(dialog.value).toEqual(new Date(2999, 0, 5, 12));
});

test('bounds that cross leave the minimum', () => {
  const dialog = open({ mode: 'date', min: '2026-10-15', max: '2026-10-01' });

  expect(dialog.maximumDate).toEqual(dialog.minimumDate);
});

test.each(['onDismiss', 'onError'])("the dialog's %s dismisses", answer => {
  open({ mode: 'date' })[answer]();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test('a render keeps the one dialog, which answers the newest handler', () => {
  const dialog = open({ mode: 'time', value: '10:00' });
  const newer = jest.fn();
  screen.rerender(<DatePicker mode="time" value="10:01" onPick={newer} />);
  dialog.onValueChange({}, dialog.value);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(newer).toHaveBeenCalledWith('10:00');
});

test('unmounting closes the dialog without an answer', () => {
  const dialog = open({ mode: 'date' });
  screen.unmount();
  dialog.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(onDismiss).not.toHaveBeenCalled();
});
