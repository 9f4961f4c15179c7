import { useRef, useState } from 'react';

/** Wraps the async `action`. `run` ignores a call while one is in flight, and never rejects. */
export function useAsyncAction(action) {
  const [status, setStatus] = useState('idle');
  const isInFlightRef = useRef(false);

  async function run(...args) {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setStatus('busy');
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { run, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
