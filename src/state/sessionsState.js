import { createStore } from 'zustand/vanilla';

/** Mirrors the Store's session list. `revision` grows whenever a stored record may have changed. */
export function createSessionsState(store) {
  return createStore((set, get) => {
    async function mirrorChange(change) {
      try {
        return await change;
      } finally {
        set({ ...store.listSessions(), revision: get().revision + 1 });
      }
    }

    return {
      ...store.listSessions(),
      status: 'loading',
      recoveredCount: 0,
      revision: 0,

      /** Also drops a session that could not be saved. Never rejects: see `status`. */
      async loadSessions() {
        set({ status: 'loading' });
        try {
          const { recoveredCount } = await mirrorChange(store.open());
          set({ status: 'ready', recoveredCount });
        } catch {
          set({ status: 'error' });
        }
      },

      async readRecord(sessionId) {
        const record = await store.getSession(sessionId);
        get().refreshList();
        return record;
      },

      /** A read drops the rows of the records that it finds unreadable. */
      refreshList: () => set(store.listSessions()),

      /** Never rejects: a failure shows as `unsavedSessionId`. */
      saveRecord: (record) => mirrorChange(store.saveSummary(record)).catch(() => {}),

      saveNote: (sessionId, note) => mirrorChange(store.saveNote(sessionId, note)),
      saveParticipant: (sessionId, participant) =>
        mirrorChange(store.saveParticipant(sessionId, participant)),
      deleteSessions: (sessionIds) => mirrorChange(store.deleteSessions(sessionIds)),
      deleteAll: () => mirrorChange(store.deleteAll()).then(get().clearRecoveredCount),
      clearRecoveredCount: () => set({ recoveredCount: 0 }),
    };
  });
}
