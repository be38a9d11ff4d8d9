import { sql } from 'kysely';
import { writeInBatches } from '../../platform/bulk.js';
import { acquireAdvisoryLock } from '../../platform/locks.js';

const KEY_COLUMNS = [
  'street',
  'street_type',
  'neighbourhood',
  'door',
  'lat',
  'lng',
];

export const listStreetAddresses = (db, street) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('street', '=', street)
    .orderBy('lat')
    .orderBy('lng')
    .execute();

export const listLocalities = db => listStreetAddresses(db, '');

/** Lists published places whose address contains the key `street`. */
export const listPlacesOnStreet = (db, street) =>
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

const getRowKey = row => KEY_COLUMNS.map(column => row[column]).join();

/** Inserts the new `addresses` and returns their count. */
export const saveAddresses = (db, addresses, { dryRun }) =>
  db.transaction().execute(async trx => {
    await acquireAdvisoryLock(trx, 'import addresses');
    const newRows = new Map(addresses.map(row => [getRowKey(row), row]));
    const existing = await trx
      .selectFrom('addresses')
      .select(KEY_COLUMNS)
      .execute();
    existing.forEach(row => newRows.delete(getRowKey(row)));
    if (!dryRun) {
      const rows = [...newRows.values()].map(row => ({
        ...row,
        course: JSON.stringify(row.course),
      }));
      await writeInBatches(rows, batch =>
        trx.insertInto('addresses').values(batch).execute(),
      );
    }
    return newRows.size;
  });
