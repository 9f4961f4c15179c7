/**
 * AsyncStorage's interface on the Map `values`. A value may be a function that returns its string,
 * so that a large sample takes no memory until it is read.
 */
export function createMemoryStorage(values) {
  function readValue(key) {
    const value = values.get(key) ?? null;
    return typeof value === 'function' ? value() : value;
  }

  return {
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => Array.from(values.keys()),
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
