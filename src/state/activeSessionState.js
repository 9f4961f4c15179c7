import { createStore } from 'zustand/vanilla';

import { startRecording } from '../services/sessionRecorder';

/**
 * The session being recorded, then its finished `record` and `endReason`. No mounted component may
 * subscribe to a value that changes during a run, because a React commit can delay the stimulus.
 */
export function createActiveSessionState({ store, device, sessions }) {
  return createStore((set, get) => ({
    recording: null,
    record: null,
    endReason: null,

    startSession({ config, participant }) {
      const recording = startRecording({ store, device, config, participant });
      set({ recording, record: null, endReason: null });
    },

    recordTrial: (trial) => get().recording.recordTrial(trial),

    /** Starts the final save of `run`, the trial loop's final state. */
    finishSession(run) {
      const record = get().recording.createRecord(run);
      sessions.getState().saveRecord(record);
      set({ recording: null, record, endReason: run.endReason });
    },
  }));
}
