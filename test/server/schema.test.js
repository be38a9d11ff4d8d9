import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

// Without one, each deleted parent row costs a scan of the whole child table.
test('every foreign key column leads an index', async () => {
  const { rows } = await sql`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      AND NOT EXISTS (
        SELECT FROM pg_index
        WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
      )
  `.execute(server.db);
  assert.deepEqual(rows, []);
});
