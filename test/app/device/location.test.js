import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../../src/device/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.useFakeTimers();

const { getCurrentPosition, requestAuthorization } = Geolocation;
const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } =
  PermissionsAndroid.PERMISSIONS;
const check = jest.spyOn(PermissionsAndroid, 'check');
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

const statusAfter = async options => (await location.locate(options)).status;
const failWith = error =>
  getCurrentPosition.mockImplementation((found, failed) => failed(error));

beforeEach(() => {
  requestAuthorization.mockResolvedValue('granted');
  check.mockResolvedValue(false);
  requestMultiple.mockResolvedValue({ [FINE]: 'granted', [COARSE]: 'granted' });
  getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: 38.5, longitude: 29.4, accuracy: 12 } }),
  );
});

const runOn = platform =>
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

describe.each(['ios', 'android'])('on %s', platform => {
  runOn(platform);

  test('a fix gives the position and leaves no timer running', async () => {
    expect(await location.locate({ ask: true })).toEqual({
      status: 'found',
      position: { lat: 38.5, lng: 29.4, accuracy: 12 },
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('nothing is shown without `ask`', async () => {
    failWith({ code: 1 });

    expect(await statusAfter({ ask: false })).toBe('denied');
    expect(requestAuthorization).not.toHaveBeenCalled();
    expect(requestMultiple).not.toHaveBeenCalled();
    expect(getCurrentPosition.mock.lastCall[2].showLocationDialog).toBe(false);
  });

  test('a read that never answers times out', async () => {
    getCurrentPosition.mockImplementation(() => {});
    const status = statusAfter({ ask: true });
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await status).toBe('timeout');
  });

  test('a read that throws does not reject', async () => {
    getCurrentPosition.mockImplementation(() => {
      throw new Error('native');
    });

    expect(await statusAfter({ ask: true })).toBe('timeout');
  });

  test('a prompt that fails is a refusal, but not a final one', async () => {
    const prompt = platform === 'ios' ? requestAuthorization : requestMultiple;
    prompt.mockRejectedValueOnce(new Error('no window'));

    expect(await statusAfter({ ask: true })).toBe('denied');
    expect(await statusAfter({ ask: true })).toBe('found');
  });
});

describe('on ios alone', () => {
  runOn('ios');

  test.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'off'],
  ])('the answer %p is %p', async (answer, status) => {
    requestAuthorization.mockResolvedValue(answer);

    expect(await statusAfter({ ask: true })).toBe(status);
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  test.each([
    [2, 'Location service is turned off', 'off'],
    [2, 'Unable to retrieve location due to a network failure', 'timeout'],
    [3, 'Location request timed out', 'timeout'],
  ])('error %i, %p, is %p', async (code, message, status) => {
    failWith({ code, message });

    expect(await statusAfter({ ask: false })).toBe(status);
  });

  test('calls made during the prompt wait for its one answer', async () => {
    let answer;
    requestAuthorization.mockReturnValue(
      new Promise(resolve => (answer = resolve)),
    );
    const calls = [true, true, false].map(ask => statusAfter({ ask }));
    await jest.advanceTimersByTimeAsync(120_000);
    expect(getCurrentPosition).not.toHaveBeenCalled();
    answer('granted');

    expect(await Promise.all(calls)).toEqual(['found', 'found', 'found']);
    expect(requestAuthorization.mock.calls).toEqual([['whenInUse']]);
  });
});

describe('on android alone', () => {
  runOn('android');

  test.each([
    ['denied', 'granted', 'found'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied'],
  ])('precise %p with approximate %p is %p', async (fine, coarse, status) => {
    requestMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

    expect(await statusAfter({ ask: true })).toBe(status);
    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('an approximate grant is not asked to become precise', async () => {
    check.mockImplementation(async permission => permission === COARSE);

    expect(await statusAfter({ ask: true })).toBe('found');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test.each([
    [2, 'off'],
    [5, 'off'],
    [3, 'timeout'],
    [4, 'timeout'],
    [-1, 'timeout'],
  ])('error %i is %p', async (code, status) => {
    failWith({ code });

    expect(await statusAfter({ ask: true })).toBe(status);
  });
});
