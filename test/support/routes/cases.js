import { randomUUID } from 'node:crypto';
import { parseImageId } from '@civar/domain/images';
import { generateToken } from '../../../server/platform/secrets.js';
import { CENTER } from '../area.js';
import { PASSWORD, generateEmail } from '../auth.js';
import { createImage, createImageForm } from '../images.js';
import { buildShift } from '../roster.js';

const ADMINS = ['admin'];
const PLACE_MANAGERS = ['owner', ...ADMINS];
const OWNERS = ['otherOwner', ...PLACE_MANAGERS];
const MEMBERS = ['member', ...OWNERS];
export const CALLERS = ['visitor', ...MEMBERS];

const withoutInput = () => ({});
const withBody = body => () => ({ body });
const withId = (name, body) => async get => ({
  id: (await get(name)).id,
  body,
});
const withEmail = () => ({ body: { email: generateEmail() } });
const withImage = async () => ({
  body: createImageForm(await createImage().png().toBuffer()),
});
const buildNewShift = async get =>
  buildShift(await get('pharmacy'), '11-01 09:00', '11-02 09:00');

const defineCases = (allowedCallers, buildersByRoute) =>
  Object.entries(buildersByRoute).map(([name, buildInput]) => ({
    name,
    allowedCallers,
    buildInput,
  }));

/**
 * One row for each route: who may call it, and `buildInput(get, caller)`, which
 * returns a valid `{id, query, body}` with only the required fields.
 */
export const ROUTE_CASES = [
  ...defineCases(CALLERS, {
    'GET /': withoutInput,
    'GET /duty': withoutInput,
    'GET /places/:id': withId('hotel'),
    'GET /events/:id': withId('event'),
    'GET /articles/:id': withId('article'),
    'GET /authors/:id': withId('author'),
    'GET /privacy': withoutInput,
    'GET /feed.xml': withoutInput,
    'GET /assets/:name': () => ({ id: 'mark.svg' }),
    'GET /api/health': withoutInput,
    'HEAD /api/ping': withoutInput,
    'GET /api/home': withoutInput,
    'GET /api/categories': withoutInput,
    'GET /api/places': () => ({ query: { sort: 'nearest', ...CENTER } }),
    'GET /api/places/:id': withId('hotel'),
    'GET /api/places/:id/reviews': withId('hotel'),
    'GET /api/search': () => ({ query: { q: 'kaplica' } }),
    'GET /api/duty-shifts': withoutInput,
    'GET /api/events': withoutInput,
    'GET /api/events/:id': withId('event'),
    'GET /api/events/:id/calendar.ics': withId('event'),
    'GET /api/articles': withoutInput,
    'GET /api/articles/:id': withId('article'),
    'GET /api/authors': withoutInput,
    'GET /api/authors/:id': withId('author'),
    'GET /api/images/:id': async get => ({
      id: parseImageId(await get('image')),
    }),
    'POST /api/auth/sign-up': () => ({
      body: {
        email: generateEmail(),
        password: PASSWORD,
        display_name: 'Deniz',
      },
    }),
    'POST /api/auth/request-code': withEmail,
    'POST /api/auth/request-reset': withEmail,
    'POST /api/auth/verify-code': async get => ({
      body: await get('signInChallenge'),
    }),
    'POST /api/auth/reset-password': async get => ({
      body: { ...(await get('resetChallenge')), password: PASSWORD },
    }),
    'POST /api/auth/sign-in': async get => ({
      body: { email: (await get('passwordAccount')).email, password: PASSWORD },
    }),
    'POST /api/auth/refresh': async get => ({
      body: { refresh_token: (await get('resident')).tokens.refresh_token },
    }),
    'POST /api/push/tokens': withoutInput,
    'GET /api/push/socket': withoutInput,
  }),

  ...defineCases(MEMBERS, {
    'POST /api/auth/sign-out': withoutInput,
    'GET /api/me': withoutInput,
    'PUT /api/me': withBody({ display_name: 'Deniz' }),
    'DELETE /api/me': withoutInput,
    'PUT /api/me/avatar': withImage,
    'DELETE /api/me/avatar': withoutInput,
    'PUT /api/me/device': () => ({
      body: { token: generateToken(), topics: ['news'], language: 'tr' },
    }),
    'GET /api/me/reviews': withoutInput,
    'GET /api/me/places/:id/review-status': withId('hotel'),
    'GET /api/me/events': withoutInput,
    'GET /api/me/notifications': withoutInput,
    'GET /api/me/notifications/unread': withoutInput,
    'PUT /api/me/notifications/read': withoutInput,
    'PUT /api/me/notifications/:id/read': withId('broadcast'),
    'GET /api/me/blocks': withoutInput,
    'POST /api/me/blocks': async get => ({
      body: { user_id: (await get('resident')).id },
    }),
    'DELETE /api/me/blocks/:id': withId('resident'),
    'PUT /api/places/:id/review': withId('sight', { stars: 4 }),
    'DELETE /api/places/:id/review': async (get, caller) => {
      const { id } = await get('sight');
      await caller?.api.put(`/places/${id}/review`, { stars: 4 });
      return { id };
    },
    'POST /api/reviews/:id/reports': withId('review', {}),
    'PUT /api/events/:id/attendance': withId('event', { state: 'going' }),
  }),

  ...defineCases(OWNERS, {
    'GET /api/manage/summary': withoutInput,
    'GET /api/manage/places': withoutInput,
    'GET /api/manage/events': withoutInput,
    'GET /api/manage/pending-edits': withoutInput,
    'GET /api/manage/owner-reviews': withoutInput,
    'POST /api/geocode': withBody({ address: 'Atatürk Caddesi 12' }),
    'POST /api/images': withImage,
  }),

  ...defineCases(PLACE_MANAGERS, {
    'GET /api/manage/places/:id': withId('hotel'),
    'GET /api/manage/events/:id': withId('event'),
    'GET /api/manage/pending-edits/:id': withId('edit'),
    'POST /api/pending-edits': async get => ({
      body: {
        place_id: (await get('hotel')).id,
        changes: { name: 'Yeni Otel' },
      },
    }),
    'DELETE /api/pending-edits/:id': withId('edit'),
    'POST /api/events': async get => ({
      body: {
        title: 'Saz night',
        place_id: (await get('hotel')).id,
        starts_at: '2026-11-01T20:00:00+03:00',
        ends_at: '2026-11-01T22:00:00+03:00',
      },
    }),
    'PUT /api/events/:id': withId('event', { status: 'cancelled' }),
    'PUT /api/reviews/:id/reply': withId('review', { owner_reply: 'Thanks.' }),
  }),

  ...defineCases(ADMINS, {
    'GET /api/manage/categories': withoutInput,
    'GET /api/manage/categories/:id': withId('category'),
    'POST /api/categories': () => ({
      body: { name: randomUUID(), kind: 'sight' },
    }),
    'PUT /api/categories/order': async get => ({
      body: { ids: [(await get('category')).id] },
    }),
    'PUT /api/categories/:id': withId('category', { name: 'Parks' }),
    'DELETE /api/categories/:id': withId('category'),
    'POST /api/places': async get => ({
      body: {
        category_id: (await get('category')).id,
        name: 'Kale',
        ...CENTER,
      },
    }),
    'PUT /api/places/:id': withId('hotel', {
      hours: { mon: [{ open: '09:00', close: '18:00' }], sun: [] },
    }),
    'DELETE /api/places/:id': withId('hotel'),
    'PUT /api/places/:id/owners': withId('hotel', { emails: [] }),
    'PUT /api/pending-edits/:id': withId('edit', { status: 'approved' }),
    'POST /api/duty-shifts': async get => ({ body: await buildNewShift(get) }),
    'PUT /api/duty-shifts/:id': withId('shift', { note: 'Ring the bell.' }),
    'DELETE /api/duty-shifts/:id': withId('shift'),
    'POST /api/duty-shifts/preview': withBody({
      text: '01.11.2026 Şifa Eczanesi',
    }),
    'POST /api/duty-shifts/batch': async get => ({
      body: { shifts: [await buildNewShift(get)] },
    }),
    'DELETE /api/events/:id': withId('event'),
    'GET /api/manage/authors': withoutInput,
    'GET /api/manage/authors/:id': withId('author'),
    'POST /api/authors': withBody({ name: 'Elif Karaca' }),
    'PUT /api/authors/:id': withId('author', { bio: 'Reporter.' }),
    'DELETE /api/authors/:id': withId('author'),
    'GET /api/manage/articles': withoutInput,
    'GET /api/manage/articles/:id': withId('article'),
    'POST /api/articles': async get => ({
      body: { title: 'Market day', author_id: (await get('author')).id },
    }),
    'PUT /api/articles/:id': withId('article', { title: 'Market day' }),
    'DELETE /api/articles/:id': withId('article'),
    'GET /api/manage/reviews': withoutInput,
    'PUT /api/reviews/:id/hidden': withId('review', { hidden: true }),
    'DELETE /api/reviews/:id/reports': withId('review'),
    'GET /api/manage/broadcasts': withoutInput,
    'POST /api/broadcasts': withBody({
      topic: 'system',
      title: 'Water cut',
      body: 'From 10:00.',
    }),
  }),
];
