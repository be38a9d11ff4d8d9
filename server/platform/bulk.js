// PostgreSQL allows at most 65,535 parameters per statement.
const BATCH_ROWS = 1000;

/** Calls `write` with each batch of `rows` and concatenates the results. */
export async function writeInBatches(rows, write) {
  const written = [];
  for (let offset = 0; offset < rows.length; offset += BATCH_ROWS) {
    written.push(...(await write(rows.slice(offset, offset + BATCH_ROWS))));
  }
  return written;
}
