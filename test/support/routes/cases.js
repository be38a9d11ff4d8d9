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

const sendNothing = () => ({});
const sendBody = body => () => ({ body });
const sendId = (name, body) => async get => ({
  id: (await get(name)).id,
  body,
});
const sendEmail = () => ({ body: { email: generateEmail() } });
const sendImage = async () => ({
  body: createImageForm(await createImage().png().toBuffer()),
});
const sendOwnReview = body => async (get, caller) => {
  const { id } = await get('sight');
  await caller?.api.put(`/places/${id}/review`, { stars: 4 });
  return { id, body };
};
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
    'GET /': sendNothing,
    'GET /duty': sendNothing,
    'GET /places/:id': sendId('hotel'),
    'GET /events/:id': sendId('event'),
    'GET /articles/:id': sendId('article'),
    'GET /authors/:id': sendId('author'),
    'GET /privacy': sendNothing,
    'GET /feed.xml': sendNothing,
    'GET /assets/:name': () => ({ id: 'mark.svg' }),
    'GET /api/health': sendNothing,
    'HEAD /api/ping': sendNothing,
    'GET /api/home': sendNothing,
    'GET /api/categories': sendNothing,
    'GET /api/places': () => ({ query: { sort: 'nearest', ...CENTER } }),
    'GET /api/places/:id': sendId('hotel'),
    'GET /api/places/:id/reviews': sendId('hotel'),
    'GET /api/search': () => ({ query: { q: 'kaplica' } }),
    'GET /api/duty-shifts': sendNothing,
    'GET /api/events': sendNothing,
    'GET /api/events/:id': sendId('event'),
    'GET /api/events/:id/calendar.ics': sendId('event'),
    'GET /api/articles': sendNothing,
    'GET /api/articles/:id': sendId('article'),
    'GET /api/authors': sendNothing,
    'GET /api/authors/:id': sendId('author'),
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
    'POST /api/auth/request-code': sendEmail,
    'POST /api/auth/request-reset': sendEmail,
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
    'POST /api/push/tokens': sendNothing,
    'GET /api/push/socket': sendNothing,
  }),

  ...defineCases(MEMBERS, {
    'POST /api/auth/sign-out': sendNothing,
    'GET /api/me': sendNothing,
    'PUT /api/me': sendBody({ display_name: 'Deniz' }),
    'DELETE /api/me': sendNothing,
    'PUT /api/me/avatar': sendImage,
    'DELETE /api/me/avatar': sendNothing,
    'PUT /api/me/device': () => ({
      body: { token: generateToken(), topics: ['news'], language: 'tr' },
    }),
    'GET /api/me/reviews': sendNothing,
    'GET /api/me/places/:id/review-status': sendId('hotel'),
    'GET /api/me/events': sendNothing,
    'GET /api/me/notifications': sendNothing,
    'GET /api/me/notifications/unread': sendNothing,
    'PUT /api/me/notifications/read': sendNothing,
    'PUT /api/me/notifications/:id/read': sendId('broadcast'),
    'GET /api/me/blocks': sendNothing,
    'POST /api/me/blocks': async get => ({
      body: { user_id: (await get('resident')).id },
    }),
    'DELETE /api/me/blocks/:id': sendId('resident'),
    'PUT /api/places/:id/review': sendOwnReview({ stars: 5 }),
    'DELETE /api/places/:id/review': sendOwnReview(),
    'POST /api/reviews/:id/reports': sendId('review', {}),
    'PUT /api/events/:id/attendance': sendId('event', { state: 'going' }),
  }),

  ...defineCases(OWNERS, {
    'GET /api/manage/summary': sendNothing,
    'GET /api/manage/places': sendNothing,
    'GET /api/manage/events': sendNothing,
    'GET /api/manage/pending-edits': sendNothing,
    'GET /api/manage/owner-reviews': sendNothing,
    'POST /api/geocode': sendBody({ address: 'Atatürk Caddesi 12' }),
    'POST /api/images': sendImage,
  }),

  ...defineCases(PLACE_MANAGERS, {
    'GET /api/manage/places/:id': sendId('hotel'),
    'GET /api/manage/events/:id': sendId('event'),
    'GET /api/manage/pending-edits/:id': sendId('edit'),
    'POST /api/pending-edits': async get => ({
      body: {
        place_id: (await get('hotel')).id,
        changes: { name: 'Yeni Otel' },
      },
    }),
    'DELETE /api/pending-edits/:id': sendId('edit'),
    'POST /api/events': async get => ({
      body: {
        title: 'Saz night',
        place_id: (await get('hotel')).id,
        starts_at: '2026-11-01T20:00:00+03:00',
        ends_at: '2026-11-01T22:00:00+03:00',
      },
    }),
    'PUT /api/events/:id': sendId('event', { status: 'cancelled' }),
    'PUT /api/reviews/:id/reply': sendId('review', { owner_reply: 'Thanks.' }),
  }),

  ...defineCases(ADMINS, {
    'GET /api/manage/categories': sendNothing,
    'GET /api/manage/categories/:id': sendId('category'),
    'POST /api/categories': () => ({
      body: { name: randomUUID(), kind: 'sight' },
    }),
    'PUT /api/categories/order': async get => ({
      body: { ids: [(await get('category')).id] },
    }),
    'PUT /api/categories/:id': sendId('category', { reviews_enabled: false }),
    'DELETE /api/categories/:id': sendId('category'),
    'POST /api/places': async get => ({
      body: {
        category_id: (await get('category')).id,
        name: 'Kale',
        ...CENTER,
      },
    }),
    'PUT /api/places/:id': sendId('hotel', {
      hours: { mon: [{ open: '09:00', close: '18:00' }], sun: [] },
    }),
    'DELETE /api/places/:id': sendId('hotel'),
    'PUT /api/places/:id/owners': sendId('hotel', { emails: [] }),
    'PUT /api/pending-edits/:id': sendId('edit', { status: 'approved' }),
    'POST /api/duty-shifts': async get => ({ body: await buildNewShift(get) }),
    'PUT /api/duty-shifts/:id': sendId('shift', { note: 'Ring the bell.' }),
    'DELETE /api/duty-shifts/:id': sendId('shift'),
    'POST /api/duty-shifts/preview': sendBody({
      text: '01.11.2026 Şifa Eczanesi',
    }),
    'POST /api/duty-shifts/batch': async get => ({
      body: { shifts: [await buildNewShift(get)] },
    }),
    'DELETE /api/events/:id': sendId('event'),
    'GET /api/manage/authors': sendNothing,
    'GET /api/manage/authors/:id': sendId('author'),
    'POST /api/authors': sendBody({ name: 'Elif Karaca' }),
    'PUT /api/authors/:id': sendId('author', { bio: 'Reporter.' }),
    'DELETE /api/authors/:id': sendId('author'),
    'GET /api/manage/articles': sendNothing,
    'GET /api/manage/articles/:id': sendId('article'),
    'POST /api/articles': async get => ({
      body: { title: 'Market day', author_id: (await get('author')).id },
    }),
    'PUT /api/articles/:id': sendId('article', { title: 'Market day' }),
    'DELETE /api/articles/:id': sendId('article'),
    'GET /api/manage/reviews': sendNothing,
    'PUT /api/reviews/:id/hidden': sendId('review', { hidden: true }),
    'DELETE /api/reviews/:id/reports': sendId('review'),
    'GET /api/manage/broadcasts': sendNothing,
    'POST /api/broadcasts': sendBody({
      topic: 'system',
      title: 'Water cut',
      body: 'From 10:00.',
    }),
  }),
];
