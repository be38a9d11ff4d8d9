import { addPlace } from './guide.js';
import { addMember } from './members.js';

export async function addOwnedHotel(server, fields) {
  const hotel = await addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    phone: '+902585550112',
    ...fields,
  });
  return { hotel, owner: await addMember(server, { owns: [hotel] }) };
}

export const submitEdit = (owner, place, changes) =>
  owner.api.post('/pending-edits', { place_id: place.id, changes });
