const ANDROID_MAX_READ_LENGTH = 2 * 1024 * 1024;

/**
 * AsyncStorage on the Map `values`, with the weaker guarantee of each platform: `multiRemove` is
 * not atomic (iOS), and one oversized value fails its whole read (Android).
 */
export function createFakeStorage(values = new Map()) {
  /** Every call as `[methodName, key]`, with one entry per key. */
  const operations = [];
  let failingWriteCount = 0;
  let failingKeyPattern = /./;
  let delayMs = 0;
  let remainingMutationCount = Infinity;
  let reportCrash;

  function readValue(methodName, key) {
    operations.push([methodName, key]);
    const value = values.get(key) ?? null;
    if (value?.length > ANDROID_MAX_READ_LENGTH) throw new Error(`Row too big for key "${key}"`);
    return value;
  }

  async function mutateKey(methodName, key, mutate) {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (remainingMutationCount === 0) {
      reportCrash();
      await new Promise(() => {});
    }
    remainingMutationCount -= 1;
    operations.push([methodName, key]);
    if (failingWriteCount > 0 && failingKeyPattern.test(key)) {
      failingWriteCount -= 1;
      throw new Error(`Storage is full at key "${key}"`);
    }
    mutate();
  }

  return {
    values,
    operations,

    getItem: async (key) => readValue('getItem', key),
    multiGet: async (keys) => keys.map((key) => [key, readValue('multiGet', key)]),
    getAllKeys: async () => Array.from(values.keys()),
    setItem: (key, value) => mutateKey('setItem', key, () => values.set(key, value)),
    async multiRemove(keys) {
      for (const key of keys) await mutateKey('multiRemove', key, () => values.delete(key));
    },

    /** Rejects the next `count` writes or removals of keys that match `keyPattern`. */
    failWrites({ count = Infinity, keyPattern = /./ } = {}) {
      failingWriteCount = count;
      failingKeyPattern = keyPattern;
    },
    failNextWrite() {
      this.failWrites({ count: 1 });
    },
    allowWrites() {
      failingWriteCount = 0;
    },
    delayWrites(nextDelayMs) {
      delayMs = nextDelayMs;
    },

    /** Stops the process after `mutationCount` more key changes. Resolves when it has stopped. */
    crashAfter(mutationCount) {
      remainingMutationCount = mutationCount;
      return new Promise((resolve) => {
        reportCrash = resolve;
      });
    },
  };
}
