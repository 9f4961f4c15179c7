import { CONFIGS_KEY, isConfig, parseValue, PREFS_KEY, serializeValue } from './format';
import { DEFAULT_CONFIGS, PROTOCOL_IDS } from '../../domain/protocols';

export const DEFAULT_PREFS = {
  lastParticipant: '',
  feedbackDefault: true,
  appearance: 'system',
  language: 'system',
};

/** Reads and writes preferences and protocols. `enqueue` runs a task in the Store's queue. */
export function createSettingsStorage(storage, enqueue) {
  /** A missing or malformed value reads as empty, so the defaults apply. A failed read rejects. */
  async function readFields(key) {
    const json = await storage.getItem(key);
    try {
      return parseValue(json);
    } catch {
      return {};
    }
  }

  function mergeFields(key, changes) {
    return enqueue(async () => {
      await storage.setItem(key, serializeValue({ ...(await readFields(key)), ...changes }));
    });
  }

  return {
    getPrefs: () => enqueue(async () => ({ ...DEFAULT_PREFS, ...(await readFields(PREFS_KEY)) })),

    setPrefs: (changes) => mergeFields(PREFS_KEY, changes),

    async getConfigs() {
      const storedConfigs = await enqueue(() => readFields(CONFIGS_KEY));
      return Object.fromEntries(
        PROTOCOL_IDS.map((id) => [
          id,
          isConfig(storedConfigs[id]) ? storedConfigs[id] : DEFAULT_CONFIGS[id],
        ]),
      );
    },

    /** Saves one or more protocols in a single write. */
    saveConfig: (...configs) =>
      mergeFields(CONFIGS_KEY, Object.fromEntries(configs.map((config) => [config.id, config]))),
  };
}
