import { createChunkedStorage } from '../../src/redux/persistence/chunkedStorage';
import { createMemoryStorage } from './support/memoryStorage';

const LARGE_VALUE = { text: '₺😀'.repeat(400_000) };

const readAfterRestart = storage =>
  createChunkedStorage(storage).readAll(() => true);

test('a large value is stored in rows under 1 MB', async () => {
  const storage = createMemoryStorage();
  await createChunkedStorage(storage).write('large', LARGE_VALUE);
  const rowSizes = [...storage.rows.values()].map(row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  expect(await readAfterRestart(storage)).toEqual({ large: LARGE_VALUE });
});

test.each(['', 'a'])(
  'no row splits a surrogate pair, with prefix "%s"',
  async prefix => {
    const storage = createMemoryStorage();
    const text = prefix + '😀'.repeat(200_000);
    await createChunkedStorage(storage).write('emoji', text);
    const rows = [...storage.rows.values()];
    expect(rows.map(row => row.isWellFormed())).toEqual([true, true]);
  },
);

test('a short value replaces a longer one', async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.write('key', LARGE_VALUE);
  await chunkedStorage.write('key', 'short');
  expect(await readAfterRestart(storage)).toEqual({ key: 'short' });
});

test('a corrupt entry is removed and the others are restored', async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.write('corrupt', { count: 1 });
  await chunkedStorage.write('valid', { count: 2 });
  const [corruptKey] = storage.rows.keys();
  storage.rows.set(corruptKey, '{"cou');
  expect(await readAfterRestart(storage)).toEqual({ valid: { count: 2 } });
  expect(storage.rows.has(corruptKey)).toBe(false);
});

test('only cache rows of another version are removed', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({ 'civar.cache.v0:home#0': '{}', 'civar.prefs': '{}' });
  expect(await readAfterRestart(storage)).toEqual({});
  expect(await storage.getAllKeys()).toEqual(['civar.prefs']);
});
