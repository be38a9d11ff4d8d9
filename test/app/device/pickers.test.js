import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../../src/device/native/pickers';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: 'csv', xlsx: 'xlsx' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

describe('pickPhotos', () => {
  const asset = fileName => ({
    uri: `file:///${fileName}`,
    type: 'image/jpg',
    fileName,
    fileSize: 900,
  });

  test('a photo becomes a part for FormData', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [asset('a.jpg')] });

    expect(await pickers.pickPhotos({ limit: 1 })).toEqual([
      {
        name: 'a.jpg',
        size: 900,
        part: { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpg' },
      },
    ]);
  });

  test('the limit holds even when the picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: ['a', 'b', 'c'].map(asset),
    });

    expect(await pickers.pickPhotos({ limit: 2 })).toHaveLength(2);
    expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(2);
  });

  test('cancelling gives none', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickers.pickPhotos({ limit: 1 })).toEqual([]);
  });

  test('an error code rejects', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(pickers.pickPhotos({ limit: 1 })).rejects.toThrow(
      'permission',
    );
  });
});

describe('pickSpreadsheet', () => {
  const CHOSEN = {
    uri: 'content://7',
    name: 'nöbet.csv',
    size: 40,
    type: 'text/csv',
  };

  beforeEach(() => {
    pick.mockResolvedValue([CHOSEN]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///copy' },
    ]);
  });

  test("the part is the app's own copy", async () => {
    expect(await pickers.pickSpreadsheet()).toEqual({
      name: 'nöbet.csv',
      size: 40,
      part: { uri: 'file:///copy', name: 'nöbet.csv', type: 'text/csv' },
    });
    expect(pick).toHaveBeenCalledWith({ type: ['csv', 'xlsx'] });
  });

  test('a file with no name or type is given both', async () => {
    pick.mockResolvedValue([{ ...CHOSEN, name: null, type: null }]);

    expect((await pickers.pickSpreadsheet()).part).toMatchObject({
      name: 'table',
      type: 'application/octet-stream',
    });
  });

  test('cancelling gives null', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickSpreadsheet()).toBeNull();
  });

  test('any other error rejects', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    pick.mockRejectedValue(error);

    await expect(pickers.pickSpreadsheet()).rejects.toBe(error);
  });

  test('a failed copy rejects', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);

    await expect(pickers.pickSpreadsheet()).rejects.toThrow('No space');
  });
});
