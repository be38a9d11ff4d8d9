import { Appearance, AppState } from 'react-native';
import { system } from '../../../src/device/native/system';

test("the language is the phone's", () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ locale: 'tr-TR' });

  expect(system.getLanguage()).toBe('tr-TR');
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['unspecified', 'light'],
  [null, 'light'],
])('the appearance %p is %p', (appearance, scheme) => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValueOnce(appearance);

  expect(system.getScheme()).toBe(scheme);
});

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('the override %p sets the appearance %p', (scheme, appearance) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.overrideScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(appearance);
});

test('a listener hears of a new appearance and of a return to the app', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.spyOn(Appearance, 'addChangeListener').mockReturnValueOnce({ remove });
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const stop = system.subscribe(listener);
  Appearance.addChangeListener.mock.lastCall[0]({ colorScheme: 'dark' });
  ['inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  stop();

  expect(listener).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalledTimes(2);
});
