import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import DatePicker from '../../../src/device/native/views/DatePicker.ios';
import i18n from '../../../src/i18n';
import { THEMES, ThemeContext } from '../../../src/styles/theme';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const onPick = jest.fn();
const onDismiss = jest.fn();

const getPickerProps = () => screen.UNSAFE_getByType('DateTimePicker').props;

const selectDate = date =>
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);

const pressButton = label => fireEvent.press(screen.getByLabelText(label));

function renderPicker(props, { language = 'en', scheme = 'light' } = {}) {
  render(
    <I18nextProvider i18n={i18n.cloneInstance({ lng: language })}>
      <ThemeContext value={THEMES[scheme]}>
        <DatePicker onPick={onPick} onDismiss={onDismiss} {...props} />
      </ThemeContext>
    </I18nextProvider>,
  );
}

test("a day and its bounds are in the phone's zone", () => {
  renderPicker({
    mode: 'date',
    value: '2026-10-15',
    min: '2026-10-10',
    max: '2026-10-29',
  });

  expect(getPickerProps()).toMatchObject({
    value: new Date(2026, 9, 15, 12),
    minimumDate: new Date(2026, 9, 10, 12),
    maximumDate: new Date(2026, 9, 29, 12),
  });
});

test('Done picks only the last selected day', () => {
  renderPicker({ mode: 'date', value: '2026-10-15' });
  selectDate(new Date(2026, 9, 18, 12));
  selectDate(new Date(2026, 9, 20, 12));
  pressButton('Done');

  expect(onPick.mock.calls).toEqual([['2026-10-20']]);
});

test('Done without a change picks the displayed default', () => {
  renderPicker({ mode: 'time' });
  pressButton('Done');

  expect(onPick).toHaveBeenCalledWith('12:00');
});

test('a time is displayed and read in UTC', () => {
  renderPicker({ mode: 'time', value: '10:00' });
  selectDate(new Date('2020-01-01T18:30:00Z'));
  pressButton('Done');

  expect(getPickerProps().timeZoneName).toBe('UTC');
  expect(onPick).toHaveBeenCalledWith('18:30');
});

test('Close discards the selection', () => {
  renderPicker({ mode: 'date', value: '2026-10-15' });
  selectDate(new Date(2026, 9, 20, 12));
  pressButton('Close');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test("the picker uses the app's language and theme", () => {
  renderPicker({ mode: 'date' }, { language: 'tr', scheme: 'dark' });

  expect(getPickerProps()).toMatchObject({
    locale: 'tr-TR',
    themeVariant: 'dark',
  });
});
