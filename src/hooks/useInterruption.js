import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

/** Calls `onInterrupt` when the app leaves the foreground or loses focus. */
export function useInterruption(onInterrupt) {
  const { subscribeToInterruptions } = useRuntime().adapters;
  const handleInterrupt = useEffectEvent(onInterrupt);
  useEffect(() => subscribeToInterruptions(() => handleInterrupt()), [subscribeToInterruptions]);
}
