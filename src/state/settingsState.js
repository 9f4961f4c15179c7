import { createStore } from 'zustand/vanilla';

import { DEFAULT_CONFIGS } from '../domain/protocols';
import { DEFAULT_PREFS } from '../services/store/settingsStorage';

function applyChanges(config, changes) {
  return { ...config, ...changes, updatedAt: new Date().toISOString() };
}

/** Preferences, protocols, and `drafts`: the unsaved form fields of each protocol id. */
export function createSettingsState(store) {
  return createStore((set, get) => {
    async function readSettings() {
      return { prefs: await store.getPrefs(), configs: await store.getConfigs() };
    }

    return {
      prefs: DEFAULT_PREFS,
      configs: DEFAULT_CONFIGS,
      drafts: {},

      loadSettings: async () => set({ ...(await readSettings()), drafts: {} }),

      async savePrefs(changes) {
        await store.setPrefs(changes);
        set({ prefs: { ...get().prefs, ...changes } });
      },

      async saveConfig(protocolId, changes) {
        const config = applyChanges(get().configs[protocolId], changes);
        await store.saveConfig(config);
        set({ configs: { ...get().configs, [protocolId]: config } });
      },

      /** Sets `feedback` in all protocols, in their drafts, and as the default for a reset. */
      async saveFeedbackDefault(feedback) {
        const configs = Object.values(get().configs);
        await store.saveConfig(...configs.map((config) => applyChanges(config, { feedback })));
        try {
          await store.setPrefs({ feedbackDefault: feedback });
        } finally {
          const settings = await readSettings();
          const drafts = Object.entries(get().drafts).map(([id, draft]) => [
            id,
            { ...draft, feedback },
          ]);
          set({ ...settings, drafts: Object.fromEntries(drafts) });
        }
      },

      setDraft: (protocolId, draft) => set({ drafts: { ...get().drafts, [protocolId]: draft } }),
      clearDrafts: () => set({ drafts: {} }),
    };
  });
}
