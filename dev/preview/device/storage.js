const TOKENS = 'preview.keychain';

export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async rows =>
    Object.entries(rows).forEach(row => localStorage.setItem(...row)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
};

export const tokens = {
  read: async () => JSON.parse(localStorage.getItem(TOKENS)),
  write: pair => storage.setItem(TOKENS, JSON.stringify(pair)),
  clear: () => storage.removeItem(TOKENS),
};
