import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES, parseImageId } from '@civar/domain/images';
import { addAdmin, addMember } from '../support/factories/members.js';
import {
  createImage,
  createImageForm,
  uploadAvatar,
} from '../support/images.js';
import { startTestServer } from '../support/server.js';

let server;
let admin;
before(async () => {
  server = await startTestServer();
  admin = await addAdmin(server);
});
after(() => server.stop());

const uploadImage = (bytes, member = admin) =>
  member.api.post('/images', createImageForm(bytes));
const getImage = path => server.api.get(`/images/${parseImageId(path)}`);

test('a rotated JPEG with a GPS tag is served upright without metadata', async () => {
  const bytes = await createImage(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 40/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { url } = (await uploadImage(bytes)).body;
  const { width, height, exif } = await sharp(
    (await getImage(url)).body,
  ).metadata();
  assert.deepEqual([width, height, exif], [20, 40, undefined]);
});

for (const [format, expected] of [
  ['png', 201],
  ['webp', 201],
  ['gif', 422],
]) {
  test(`${format} bytes named photo.jpg get a ${expected}`, async () => {
    const bytes = await createImage().toFormat(format).toBuffer();
    assert.equal((await uploadImage(bytes)).status, expected);
  });
}

test('empty, truncated and SVG files are rejected', async () => {
  const truncated = (await createImage(400, 400).jpeg().toBuffer()).subarray(
    0,
    500,
  );
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', truncated, svg]) {
    const { body } = await uploadImage(bytes);
    assert.deepEqual(body.error.fields, { file: 'not_an_image' });
  }
});

test('an SVG file is rejected without being parsed', async () => {
  // Parsing these 1.2 MB takes about 500 MB.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">${'<g/>'.repeat(300_000)}</svg>`;
  const getPeakMegabytes = () => process.resourceUsage().maxRSS / 1024;
  const initialPeak = getPeakMegabytes();
  await uploadImage(svg);
  assert.ok(getPeakMegabytes() - initialPeak < 100);
});

test('a file over 10 MB gets a 413', async () => {
  const { status } = await uploadImage(Buffer.alloc(MAX_IMAGE_BYTES + 1));
  assert.equal(status, 413);
});

test('an image over 50 megapixels is rejected', async () => {
  const { body } = await uploadImage(
    await createImage(7100, 7100).jpeg().toBuffer(),
  );
  assert.deepEqual(body.error.fields, { file: 'too_many_pixels' });
});

test('a request without a file gets a 422', async () => {
  for (const payload of [undefined, {}, new FormData()]) {
    const { body } = await admin.api.post('/images', payload);
    assert.deepEqual(body.error.fields, { file: 'required' });
  }
});

test('a member cannot upload content images', async () => {
  const bytes = await createImage().png().toBuffer();
  assert.equal((await uploadImage(bytes, await addMember(server))).status, 403);
});

test('replacing an avatar deletes the previous image, even if cached', async () => {
  const member = await addMember(server);
  const previousPath = await uploadAvatar(member);
  assert.equal((await getImage(previousPath)).status, 200);
  await uploadAvatar(member);
  assert.equal((await getImage(previousPath)).status, 404);
});

test('an avatar, which its member can delete, is not a content image', async () => {
  const photo_url = await uploadAvatar(await addMember(server));
  const { body } = await admin.api.post('/authors', { name: 'Ece', photo_url });
  assert.deepEqual(body.error.fields, { photo_url: 'bad_image' });
});

test('a rejected upload keeps the current avatar', async () => {
  const member = await addMember(server);
  const path = await uploadAvatar(member);
  await member.api.put('/me/avatar', createImageForm('text'));
  assert.equal((await getImage(path)).status, 200);
});

for (const route of ['/me/avatar', '/me']) {
  test(`DELETE ${route} deletes the avatar image`, async () => {
    const member = await addMember(server);
    const path = await uploadAvatar(member);
    await member.api.delete(route);
    assert.equal((await getImage(path)).status, 404);
  });
}
