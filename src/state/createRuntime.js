import { createActiveSessionState } from './activeSessionState';
import { createSessionsState } from './sessionsState';
import { createSettingsState } from './settingsState';
import { createSnackbarState } from './snackbarState';
import { createExporter } from '../services/exporter';
import { createStore } from '../services/store/createStore';

/** Builds the services and the zustand stores of one app instance on `adapters`. */
export function createRuntime(adapters) {
  const store = createStore(adapters.storage);
  const exporter = createExporter({ store, files: adapters.files });
  const sessions = createSessionsState(store);
  const settings = createSettingsState(store);

  return {
    adapters,
    exporter,
    sessions,
    settings,
    activeSession: createActiveSessionState({ store, device: adapters.device, sessions }),
    snackbar: createSnackbarState(),

    /** Rejects when storage cannot be read. */
    async loadData() {
      await settings.getState().loadSettings();
      await sessions.getState().loadSessions();
      if (sessions.getState().status === 'error') throw new Error('Could not list the sessions');
      // Leftover cache files must not block the launch; the next launch tries again.
      exporter.deleteExpiredFiles().catch(() => {});
    },

    async deleteAllData() {
      try {
        await sessions.getState().deleteAll();
        await exporter.deleteAllFiles();
      } finally {
        await settings.getState().loadSettings();
      }
    },
  };
}
