import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { SCREEN_NAMES } from '../../../constants/screenNames';
import { useRuntime } from '../../../hooks/useRuntime';

function signalOutcome(haptics, { outcome }) {
  if (outcome === 'timeout') return;
  const signal = outcome === 'falseStart' ? haptics.signalFalseStart : haptics.signalResponse;
  // A device without a vibrator rejects, which must not disturb the test.
  signal().catch(() => {});
}

/**
 * Connects a run to storage, haptics and navigation. `endedRun` is the final state of a run that
 * needs a decision on this screen: a stopped test or any practice.
 */
export function useTestSession({ config, participant, isPractice }) {
  const navigation = useNavigation();
  const { adapters, activeSession, sessions } = useRuntime();
  const [endedRun, setEndedRun] = useState(null);
  const hasStartedRef = useRef(false);
  const isPracticeOver = isPractice && endedRun !== null;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const isBackAction = event.data.action.type === 'GO_BACK';
        if (isBackAction && hasStartedRef.current && !isPracticeOver) event.preventDefault();
      }),
    [isPracticeOver, navigation],
  );

  function showResults() {
    const [homeRoute] = navigation.getState().routes;
    const { record, endReason } = activeSession.getState();
    const params = { sessionId: record.session.id, wasInterrupted: endReason === 'interrupted' };
    navigation.reset({ index: 1, routes: [homeRoute, { name: SCREEN_NAMES.results, params }] });
  }

  async function discardSession() {
    await sessions.getState().deleteSessions([activeSession.getState().record.session.id]);
    navigation.popToTop();
  }

  const listeners = {
    onStart() {
      hasStartedRef.current = true;
      if (!isPractice) activeSession.getState().startSession({ config, participant });
    },

    onTrial(trial) {
      signalOutcome(adapters.haptics, trial);
      if (!isPractice) activeSession.getState().recordTrial(trial);
    },

    onEnd(run) {
      if (!hasStartedRef.current) {
        navigation.goBack();
        return;
      }
      if (!isPractice) activeSession.getState().finishSession(run);
      if (isPractice || run.endReason === 'stopped') setEndedRun(run);
      else showResults();
    },
  };

  return { listeners, endedRun, showResults, discardSession };
}
