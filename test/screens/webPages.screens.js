import { seedDemoTown } from '../../dev/town/index.js';
import { expect, expectAccessible } from '../e2e/support/test.js';
import { addEvent } from '../support/factories/events.js';
import {
  addPlace,
  addShift,
  createDailyHours,
} from '../support/factories/guide.js';
import { addArticle, addAuthor } from '../support/factories/news.js';
import { test as base } from './fixtures.js';

const LONGEST_NAME =
  'Prof. Dr. Sebahattin Abdülkadir Hacımustafaoğlu Karaosmanoğlu Büyükçekmeceligil';

const DEVICES = {
  phone: {},
  desktop: {
    viewport: { width: 1280, height: 800 },
    deviceScaleFactor: 1,
    isMobile: false,
  },
};

const loadLazyImages = () =>
  Promise.all(
    Array.from(document.images, image => {
      image.loading = 'eager';
      return image.decode();
    }),
  );

/** `capturePage(name, path)` takes a full-page screenshot and runs axe. */
const test = base.extend({
  deviceName: ['phone', { option: true }],
  capturePage: ({ server, page, viewport, deviceName }, provide, { project }) =>
    provide(async (name, path) => {
      await page.goto(server.url + path);
      await page.evaluate(loadLazyImages);
      await page.screenshot({
        path: `build/screens/${project.name}/web-${deviceName}-${name}.png`,
        fullPage: true,
      });
      await expect(page.locator('html')).toHaveJSProperty(
        'scrollWidth',
        viewport.width,
      );
      await expectAccessible(page);
    }),
});

for (const [deviceName, options] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ ...options, deviceName });

    test('the demo town', async ({ server, capturePage }) => {
      await seedDemoTown(server.services);
      const findPath = async (collection, query) => {
        const { body } = await server.api.get(`/${collection}?q=${query}`);
        return `/${collection}/${body.items[0].id}`;
      };
      await capturePage('home', '/');
      await capturePage('duty', '/duty');
      await capturePage('place', await findPath('places', 'kaplica otel'));
      await capturePage('event', await findPath('events', 'saz'));
      await capturePage(
        'article',
        await findPath('articles', 'woman keeps fire'),
      );
      await capturePage('author', await findPath('authors', 'elif'));
      await capturePage('privacy', '/privacy');
    });

    test('minimal records and errors', async ({ server, capturePage }) => {
      const place = await addPlace(server, 'pharmacy', {
        name: LONGEST_NAME,
        hours: createDailyHours('09:00', '19:00'),
      });
      await capturePage('duty-unpublished', '/duty');
      await addShift(server, place, '2026-10-15 09:00', '2026-10-15 21:00');
      const author = await addAuthor(server, { name: LONGEST_NAME });
      await capturePage('author-bare', `/authors/${author.id}`);
      const article = await addArticle(server, {
        title: LONGEST_NAME,
        author_id: author.id,
        place_ids: [place.id],
      });
      const event = await addEvent(server, {
        title: LONGEST_NAME,
        status: 'cancelled',
      });
      await capturePage('home-bare', '/');
      await capturePage('place-bare', `/places/${place.id}`);
      await capturePage('event-cancelled', `/events/${event.id}`);
      await capturePage('article-bare', `/articles/${article.id}`);
      await capturePage('not-found', '/unknown');
      await server.db.schema
        .alterTable('events')
        .renameTo('unavailable')
        .execute();
      await capturePage('server-error', `/events/${place.id}`);
    });
  });
}
