import { waitFor } from '@testing-library/react-native';
import { Networking } from 'react-native';
import { createMemoryTokens } from './support/memoryTokens';

// axios selects its adapter on import, so these precede it.
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttp } = require('../../src/api/http');

const PART = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};

test('an upload reaches native networking as multipart form parts', async () => {
  const sendRequest = jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation(() => {});
  const http = createHttp({
    serverUrl: 'https://civar.test',
    tokens: createMemoryTokens(),
  });
  const body = new FormData();
  body.append('file', PART);

  http.request({ method: 'POST', url: '/images', body });
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());

  const [, , , headers, data] = sendRequest.mock.lastCall;
  expect(data.getParts()).toMatchObject([{ ...PART, fieldName: 'file' }]);
  // Native code sets the content type along with its boundary.
  expect(headers).not.toHaveProperty('content-type');
});
