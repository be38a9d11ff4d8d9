/** An in-memory token store. */
export function createMemoryTokens(initialTokens = null) {
  let tokens = initialTokens;
  return {
    read: async () => tokens,
    async write(newTokens) {
      tokens = newTokens;
    },
    async clear() {
      tokens = null;
    },
  };
}
