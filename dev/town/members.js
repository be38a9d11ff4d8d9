import { foldText } from '@civar/domain/text';
import { getDemoId } from './fixtures.js';
import { seedOnce } from './steps.js';

/** Display names by role. A profile's id is `getDemoId(displayName)`. */
export const DEMO_ACCOUNTS = {
  member: 'Deniz Arslan',
  owner: 'Murat Yıldırım',
  admin: 'Selin Aydın',
};

export const DEMO_RESIDENTS = [
  'Ayşe Demir',
  'Burak Şahin',
  'Ceren Koç',
  'Emre Çelik',
  'Fatma Öztürk',
  'Gökhan Polat',
  'Hande Güneş',
  'İlker Doğan',
  'Leyla Aksoy',
  'Mehmet Kurt',
  'Nazlı Erdem',
  'Oğuz Tekin',
];

const buildProfile = name => ({
  id: getDemoId(name),
  email: `${foldText(name.split(' ')[0])}@example.com`,
  display_name: name,
  is_admin: name === DEMO_ACCOUNTS.admin,
  language: 'en',
  created_at: new Date('2025-03-01'),
});

export const seedMembers = ({ db }) =>
  seedOnce(db, 'members', async trx => {
    const names = [...Object.values(DEMO_ACCOUNTS), ...DEMO_RESIDENTS];
    await trx.insertInto('profiles').values(names.map(buildProfile)).execute();
    await trx
      .insertInto('place_owners')
      .values({
        place_id: getDemoId('Kaplıca Otel'),
        user_id: getDemoId(DEMO_ACCOUNTS.owner),
      })
      .execute();
  });
