import uuid from 'react-native-uuid';

import { attachTrial, createSession, finishRecord } from '../domain/sessionRecord';
import { createZonedTime } from '../domain/time';

/** A failed write must not stop a test. The final save holds every trial and reports failure. */
function ignoreWriteError() {}

/** Starts a session now, and returns the functions that store its trials and finish it. */
export function startRecording({ store, device, config, participant }) {
  const session = createSession({
    id: uuid.v4(),
    config,
    participant,
    startTime: createZonedTime(new Date()),
    deviceInfo: device.description,
    appVersion: device.appVersion,
  });
  store.saveSession(session).catch(ignoreWriteError);

  return {
    recordTrial(trial) {
      store.appendTrial(attachTrial(session.id, trial)).catch(ignoreWriteError);
    },

    /** Returns the finished record of `run`, the trial loop's final state. */
    createRecord({ finishedTrials, endReason, durationMs }) {
      const trials = finishedTrials.map((trial) => attachTrial(session.id, trial));
      const status = endReason === 'completed' ? 'completed' : 'aborted';
      return finishRecord({ session, trials }, { status, durationMs });
    },
  };
}
