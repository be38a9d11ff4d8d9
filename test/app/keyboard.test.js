import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  useBottomInset,
  useKeyboardAwareScrollRef,
} from '../../src/hooks/useKeyboard';
import { showToast } from '../../src/utils/toast';

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

const createElement = (top, height) => ({
  contains: () => true,
  getBoundingClientRect: () => ({ top, height, bottom: top + height }),
});

/** Focuses `input` in a viewport from y = 100 to 400 that is scrolled by 50. */
function focusInScrollView(input) {
  const scrollTo = jest.fn();
  const scrollRef = renderHook(useKeyboardAwareScrollRef).result.current;
  scrollRef.current = {
    scrollTo,
    getNativeScrollRef: () => createElement(100, 300),
    getInnerViewRef: () => createElement(50, 2000),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  showKeyboard();
  return scrollTo;
}

test('an input below the viewport is scrolled into view', () => {
  const scrollTo = focusInScrollView(createElement(500, 100));

  expect(scrollTo).toHaveBeenCalledWith({ y: 278 });
});

test.each([
  ['a visible input', 56],
  ['an input taller than the viewport', 900],
])('%s causes no scrolling', (_name, height) => {
  const scrollTo = focusInScrollView(createElement(120, height));

  expect(scrollTo).not.toHaveBeenCalled();
});

test('the bottom inset is 0 while the keyboard is visible', () => {
  useSafeAreaInsets.mockReturnValue({ bottom: 34 });
  const { result } = renderHook(useBottomInset);
  expect(result.current).toBe(34);

  showKeyboard();
  expect(result.current).toBe(0);
});

test('a toast shows at the top while the keyboard is visible', () => {
  const show = jest.spyOn(Toast, 'show');
  renderHook(useBottomInset);
  showKeyboard();
  showToast('bad', 'Failed');

  expect(show.mock.lastCall[0].position).toBe('top');
});
