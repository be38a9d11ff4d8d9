import { Linking, Share } from 'react-native';
import { links } from '../../../src/device/native/links';

test('a link that nothing handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.open('tel:+902760000000')).rejects.toThrow('Unable');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each([
  ['civar://pharmacies', 'civar://pharmacies'],
  [null, null],
  [undefined, null],
])('a launch with %p gives %p', async (url, link) => {
  Linking.getInitialURL.mockResolvedValueOnce(url);

  expect(await links.getInitialUrl()).toBe(link);
});

test('later links reach a listener until it unsubscribes', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });

  const stop = links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'civar://pharmacies' });
  stop();

  expect(listener.mock.calls).toEqual([['civar://pharmacies']]);
  expect(remove).toHaveBeenCalled();
});

test("a share's title is also its subject, for iOS", async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });
  const content = { title: 'Şifa Eczanesi', message: 'Saat Sokak 4' };
  await links.share(content);

  expect(share).toHaveBeenCalledWith(content, { subject: 'Şifa Eczanesi' });
});
