import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addOwnedHotel, submitEdit } from '../support/factories/manage.js';
import { addAdmin } from '../support/factories/members.js';
import { listNotifications } from '../support/factories/notifications.js';
import { startTestServer } from '../support/server.js';

const NEW_PHONE = '+902585550199';

const server = await startTestServer();
after(server.stop);

const admin = await addAdmin(server);
const decideEdit = ({ id }, status, note) =>
  admin.api.put(`/pending-edits/${id}`, { status, note });
const getPublicPlace = async ({ id }) =>
  (await server.api.get(`/places/${id}`)).body;
const listEdits = async ({ api }) =>
  (await api.get('/manage/pending-edits')).body.items;

async function addPendingEdit(changes = { phone: NEW_PHONE }) {
  const { hotel, owner } = await addOwnedHotel(server);
  const { body: edit } = await submitEdit(owner, hotel, changes);
  return { hotel, owner, edit };
}

test('an edit holds only the fields that differ', async () => {
  const { edit } = await addPendingEdit({
    name: 'Kaplıca Otel',
    phone: '555 01 99',
  });
  assert.deepEqual(edit.changes, { phone: NEW_PHONE });
});

test('an edit with no differing field is a 422', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  const { body } = await submitEdit(owner, hotel, { phone: '0258 555 01 12' });
  assert.deepEqual(body.error.fields, { changes: 'no_changes' });
});

test('an edit that moves the pin to 0,0 is a 422', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  const { body } = await submitEdit(owner, hotel, { lat: 0, lng: 0 });
  assert.deepEqual(body.error.fields, { lat: 'zero_coordinates' });
});

test('resubmitting the published value withdraws the pending one', async () => {
  const { hotel, owner } = await addPendingEdit();
  const { status } = await submitEdit(owner, hotel, { phone: hotel.phone });
  assert.deepEqual([status, await listEdits(owner)], [204, []]);
});

test('resubmitting one coordinate withdraws the whole pending pin', async () => {
  const { hotel, owner } = await addPendingEdit({ lat: 38, lng: 29 });
  await submitEdit(owner, hotel, { lat: hotel.lat });
  assert.deepEqual(await listEdits(owner), []);
});

for (const field of [
  'status',
  'category_id',
  'owner_ids',
  'rating_avg',
  'id',
]) {
  test(`an edit cannot contain ${field}`, async () => {
    const { hotel, owner } = await addOwnedHotel(server);
    const changes = { name: 'Yeni Otel', [field]: hotel[field] ?? [] };
    const { body } = await submitEdit(owner, hotel, changes);
    assert.deepEqual(body.error.fields, { changes: 'not_editable' });
  });
}

test('an owner cannot submit an edit for another place', async () => {
  const { owner } = await addOwnedHotel(server);
  const { hotel } = await addOwnedHotel(server);
  assert.equal((await submitEdit(owner, hotel, { name: 'X' })).status, 403);
});

test('a pending edit is not public', async () => {
  const { hotel } = await addPendingEdit();
  assert.equal((await getPublicPlace(hotel)).phone, hotel.phone);
});

test('a rejected edit is not public', async () => {
  const { hotel, edit } = await addPendingEdit();
  assert.equal((await decideEdit(edit, 'rejected')).status, 200);
  assert.equal((await getPublicPlace(hotel)).phone, hotel.phone);
});

test('approval applies only the edited fields', async () => {
  const { hotel, edit } = await addPendingEdit();
  await admin.api.put(`/places/${hotel.id}`, { name: 'Yeni Otel' });
  await decideEdit(edit, 'approved');
  const { name, phone } = await getPublicPlace(hotel);
  assert.deepEqual([name, phone], ['Yeni Otel', NEW_PHONE]);
});

test('approval can clear a field', async () => {
  const { hotel, edit } = await addPendingEdit({ phone: '' });
  await decideEdit(edit, 'approved');
  assert.equal((await getPublicPlace(hotel)).phone, null);
});

test('of two concurrent decisions, one is a 409', async () => {
  const { edit } = await addPendingEdit();
  const responses = await Promise.all([
    decideEdit(edit, 'approved'),
    decideEdit(edit, 'rejected'),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

for (const status of ['approved', 'rejected']) {
  test(`the owner is notified of the note when an edit is ${status}`, async () => {
    const { hotel, owner, edit } = await addPendingEdit();
    await decideEdit(edit, status, 'We rang the number.');
    const [{ kind, target_id, body }] = await listNotifications(owner);
    assert.deepEqual([kind, target_id], [`edit_${status}`, hotel.id]);
    assert.match(body, /We rang the number\./);
  });
}

test('an approved edit keeps the values that it replaced', async () => {
  const { hotel, edit } = await addPendingEdit();
  const { body } = await decideEdit(edit, 'approved');
  assert.deepEqual(body.previous, { phone: hotel.phone });
});

test('a resubmitted field wins in any approval order', async () => {
  const { hotel, owner, edit } = await addPendingEdit({
    name: 'Typo',
    phone: NEW_PHONE,
  });
  const correction = await submitEdit(owner, hotel, { name: 'Yeni Otel' });
  await decideEdit(correction.body, 'approved');
  await decideEdit(edit, 'approved');
  const { name, phone } = await getPublicPlace(hotel);
  assert.deepEqual([name, phone], ['Yeni Otel', NEW_PHONE]);
});

test('the same changes submitted twice leave one edit', async () => {
  const { hotel, owner, edit } = await addPendingEdit();
  await submitEdit(owner, hotel, edit.changes);
  assert.equal((await listEdits(owner)).length, 1);
});

test('an owner can withdraw a pending edit', async () => {
  const { owner, edit } = await addPendingEdit();
  await owner.api.delete(`/pending-edits/${edit.id}`);
  assert.deepEqual(await listEdits(owner), []);
});

test('an owner cannot withdraw the edit of another owner', async () => {
  const { edit } = await addPendingEdit();
  const { owner } = await addOwnedHotel(server);
  assert.equal(
    (await owner.api.delete(`/pending-edits/${edit.id}`)).status,
    404,
  );
});

test('the summary of an owner counts only their own records', async () => {
  await addPendingEdit();
  const { owner } = await addPendingEdit();
  const { body } = await owner.api.get('/manage/summary');
  assert.deepEqual(
    [body.published_place_count, body.pending_edit_count],
    [1, 1],
  );
});
