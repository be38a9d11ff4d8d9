import { entriesRestored } from '../../api/api';
import { serializeEntry, selectPersistableEntries } from './policy';
import { createChunkedStorage } from './chunkedStorage';

const SAVE_DELAY_MS = 200;

const isEntry = value =>
  value.status === 'fulfilled' && value.endpointName && value.data;

/**
 * Restores persisted query entries, then persists cache changes. Storage errors
 * are ignored, because the in-memory cache still works. Returns a stop
 * function.
 */
export async function startCachePersistence(store, storage) {
  const chunkedStorage = createChunkedStorage(storage);
  const restored = await chunkedStorage.readAll(isEntry).catch(() => ({}));
  const saved = new Map(Object.entries(restored));
  // Immer skips a frozen object, instead of freezing every card in it.
  saved.forEach(entry => Object.freeze(entry.data));
  store.dispatch(entriesRestored(restored));

  async function removeAllExcept(entries) {
    const retainedKeys = new Set(entries.map(({ key }) => key));
    const obsoleteKeys = [...saved.keys()].filter(
      key => !retainedKeys.has(key),
    );
    if (obsoleteKeys.length > 0) {
      await chunkedStorage.remove(obsoleteKeys);
      obsoleteKeys.forEach(key => saved.delete(key));
    }
  }

  async function writeEntry({ key, entry }) {
    const { data, fulfilledTimeStamp } = saved.get(key) ?? {};
    if (
      data !== entry.data ||
      fulfilledTimeStamp !== entry.fulfilledTimeStamp
    ) {
      await chunkedStorage.write(key, serializeEntry(entry));
      saved.set(key, entry);
    }
  }

  async function saveEntries() {
    const entries = selectPersistableEntries(store.getState());
    const essentials = entries.filter(({ essential }) => essential);
    await removeAllExcept(entries);
    const results = await Promise.allSettled(essentials.map(writeEntry));
    // If storage is full, evict non-essential entries and retry the essential
    // ones.
    const retained = results.some(({ status }) => status === 'rejected')
      ? essentials
      : entries;
    await removeAllExcept(retained);
    await Promise.allSettled(retained.map(writeEntry));
  }

  let timer = null;
  let saving = Promise.resolve();
  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = null;
      saving = saving.then(saveEntries).catch(() => {});
    }, SAVE_DELAY_MS);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
