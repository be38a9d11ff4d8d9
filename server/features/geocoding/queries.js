import { sql } from 'kysely';
import { writeInBatches, acquireAdvisoryLock } from '../../platform/bulk.js';

const KEY_COLUMNS = [
  'street',
  'street_type',
  'neighbourhood',
  'door',
  'lat',
  'lng',
];

export const addressesOn = (db, street) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('street', '=', street)
    .orderBy('lat')
    .orderBy('lng')
    .execute();

export const localities = db => addressesOn(db, '');

/** Published places whose address holds a street key's letters and digits. */
export const placesMentioning = (db, street) =>
  db
    .selectFrom('places')
    .select(['address', 'lat', 'lng'])
    .where('status', '=', 'published')
    .where(
      sql`translate(address, 'İIıŞşĞğÜüÖöÇçÂâÎîÛû', 'iiissgguuooccaaiiuu')`,
      '~*',
      [...street.replaceAll('/', '')].join('[^a-z0-9]*'),
    )
    .orderBy('id')
    .execute();

const identity = row => KEY_COLUMNS.map(column => row[column]).join();

/** Saves the addresses that are not there yet, and gives how many those are. */
export const saveAddresses = (db, addresses, { dryRun }) =>
  db.transaction().execute(async trx => {
    await acquireAdvisoryLock(trx, 'import addresses');
    const fresh = new Map(addresses.map(row => [identity(row), row]));
    const known = await trx
      .selectFrom('addresses')
      .select(KEY_COLUMNS)
      .execute();
    known.forEach(row => fresh.delete(identity(row)));
    if (!dryRun) {
      const rows = [...fresh.values()].map(row => ({
        ...row,
        course: JSON.stringify(row.course),
      }));
      await writeInBatches(rows, batch =>
        trx.insertInto('addresses').values(batch).execute(),
      );
    }
    return fresh.size;
  });
