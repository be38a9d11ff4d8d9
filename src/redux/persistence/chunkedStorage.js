const NAMESPACE = 'civar.cache.';
// Increment the version when a response shape changes; old rows are removed.
const PREFIX = `${NAMESPACE}v1:`;
// A UTF-16 unit takes at most 3 bytes, so a row stays under 1 MB.
const ROW_LENGTH = 300_000;

function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + ROW_LENGTH;
    const end = text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores JSON values of any size, split across rows of ROW_LENGTH. */
export function createChunkedStorage(storage) {
  const rowCounts = new Map();
  const getRowKeys = (key, count = rowCounts.get(key) ?? 0) =>
    Array.from({ length: count }, (_, index) => `${PREFIX}${key}#${index}`);

  async function remove(keys) {
    await storage.removeMany(keys.flatMap(key => getRowKeys(key)));
    keys.forEach(key => rowCounts.delete(key));
  }

  /** Returns the values that parse and pass `isValid`; removes all other rows. */
  async function readAll(isValid) {
    const names = (await storage.getAllKeys()).filter(name =>
      name.startsWith(NAMESPACE),
    );
    const counts = new Map();
    names
      .filter(name => name.startsWith(PREFIX))
      .map(name => name.slice(PREFIX.length, name.lastIndexOf('#')))
      .forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));

    const values = {};
    await Promise.allSettled(
      [...counts].map(async ([key, count]) => {
        const rows = getRowKeys(key, count);
        const texts = await storage.getMany(rows);
        const value = JSON.parse(rows.map(row => texts[row]).join(''));
        if (isValid(value)) {
          values[key] = value;
          rowCounts.set(key, count);
        }
      }),
    );
    const validKeys = new Set(
      Object.keys(values).flatMap(key => getRowKeys(key)),
    );
    const invalidKeys = names.filter(name => !validKeys.has(name));
    await storage.removeMany(invalidKeys).catch(() => {});
    return values;
  }

  /**
   * Writes all chunks in one call, and empties the previous value's extra rows.
   */
  async function write(key, value) {
    const chunks = splitIntoChunks(JSON.stringify(value));
    rowCounts.set(key, Math.max(chunks.length, rowCounts.get(key) ?? 0));
    await storage.setMany(
      Object.fromEntries(
        getRowKeys(key).map((row, index) => [row, chunks[index] ?? '']),
      ),
    );
  }

  return { readAll, write, remove };
}
