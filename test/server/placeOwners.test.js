import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addOwnedHotel, submitEdit } from '../support/factories/manage.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const putOwners = ({ id, updated_at }, emails) =>
  api.put(`/places/${id}/owners`, { emails, updated_at });
const getRole = async member => (await member.api.get('/me')).body.role;

test('an address in any letter case makes its member an owner', async () => {
  const { hotel } = await addOwnedHotel(server);
  const member = await addMember(server, { email: 'ilker@example.com' });
  await putOwners(hotel, [' İlker@Example.com ', 'ilker@example.com']);
  assert.equal(await getRole(member), 'owner');
});

test('an owner removed from their last place becomes a member', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  await putOwners(hotel, []);
  assert.equal(await getRole(owner), 'member');
});

test('an address without an account is a 422 and keeps the owners', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  const { body } = await putOwners(hotel, ['nobody@example.com']);
  assert.deepEqual(body.error.fields, { emails: 'no_account' });
  assert.equal(await getRole(owner), 'owner');
});

test('an outdated list cannot restore a removed owner', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  await putOwners(hotel, []);
  assert.equal((await putOwners(hotel, [owner.email])).status, 409);
});

test('removing an owner deletes only their pending edits', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  const coOwner = await addMember(server, { owns: [hotel] });
  await submitEdit(owner, hotel, { name: 'Removed' });
  await submitEdit(coOwner, hotel, { name: 'Kept' });
  await putOwners(hotel, [coOwner.email]);
  const { body } = await api.get(`/manage/places/${hotel.id}`);
  assert.deepEqual(
    body.pending_edits.map(({ changes }) => changes.name),
    ['Kept'],
  );
});

test('an owner does not receive the addresses of co-owners', async () => {
  const { hotel, owner } = await addOwnedHotel(server);
  const coOwner = await addMember(server, { owns: [hotel] });
  const { status, body } = await owner.api.get(`/manage/places/${hotel.id}`);
  assert.equal(status, 200);
  assert.ok(!JSON.stringify(body).includes(coOwner.email));
});
