/** In-memory device storage. Writes fail beyond `capacity` characters. */
export function createMemoryStorage({ capacity = Infinity } = {}) {
  const rows = new Map();

  async function setMany(newRows) {
    const values = Object.values({ ...Object.fromEntries(rows), ...newRows });
    if (values.join('').length > capacity) {
      throw new Error(`Storage capacity of ${capacity} characters exceeded.`);
    }
    Object.entries(newRows).forEach(([key, value]) => rows.set(key, value));
  }

  return {
    rows,
    setMany,
    getItem: async key => rows.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: async key => rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}
