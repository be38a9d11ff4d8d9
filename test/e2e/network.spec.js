import { getPointNorth } from '../support/area.js';
import { addPlaces } from '../support/factories/guide.js';
import { expect, test } from './support/test.js';

/** Returns an array that collects every later API request. */
function recordApiRequests(page) {
  const requests = [];
  page.on('request', request => {
    if (request.url().includes('/api/')) {
      requests.push(request);
    }
  });
  return requests;
}

test.beforeEach(async ({ server, app }) => {
  const places = Array.from({ length: 2000 }, (_, index) => ({
    name: `Firma ${index}`,
    ...getPointNorth(index * 5),
  }));
  await addPlaces(server, 'company', places);
  await app.open({ spot: [0, 5000] });
  await app.waitForGuidePersisted();
});

test('sorting and filtering 2,000 places sends no request', async ({
  app,
  page,
}) => {
  const homeResponse = page.waitForResponse('**/api/home');
  await app.getButton('Companies').click();
  await homeResponse;

  const requests = recordApiRequests(page);
  await app.getRadio('Nearest').click();
  await expect(app.getButton(/^Firma/).first()).toContainText('Firma 1000');
  await app.getSearchBox().fill('1999');
  await expect(app.getButton(/^Firma/)).toHaveCount(1);
  expect(requests.map(request => request.url())).toEqual([]);
});

test('a relaunch with no changes downloads under 20 kB', async ({
  app,
  page,
}) => {
  const requests = recordApiRequests(page);
  await app.relaunch();
  await expect(app.getHeading('Around town')).toBeVisible();
  // The guide syncs after the response to /home, so wait for a second one.
  await expect.poll(() => requests.length).toBeGreaterThan(0);
  await Promise.all(requests.map(request => request.response()));
  const homeResponse = page.waitForResponse('**/api/home');
  await app.getButton('Companies').click();
  await homeResponse;
  const bodies = await Promise.all(
    requests.map(async request => (await request.response()).body()),
  );
  const byteCount = Buffer.concat(bodies).length;
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(20_000);
});

test('no request contains the position', async ({ app, page }) => {
  const requests = recordApiRequests(page);
  await app.getButton('Companies').click();
  await app.getRadio('Nearest').click();
  await app.relaunch();
  await app.getButton('Companies').click();
  await app.getButton(/^Firma 1000/).click();
  await expect(app.getText('1 min walk')).toBeVisible();

  const sentData = requests.map(request => [
    request.url(),
    request.postData(),
    request.headers(),
  ]);
  expect(JSON.stringify(sentData)).not.toMatch(/\b(37\.9|29\.1|lat\b|lng\b)/);
});
