import { useRef, useState } from 'react';

/**
 * Wraps the async `action`. `run` ignores a call while one is in flight, never rejects, and
 * resolves with whether `action` succeeded. `status` is `idle`, `busy`, `done` or `failed`.
 */
export function useAsyncAction(action) {
  const [status, setStatus] = useState('idle');
  const isInFlightRef = useRef(false);

  async function run(...args) {
    if (isInFlightRef.current) return false;
    isInFlightRef.current = true;
    setStatus('busy');
    try {
      await action(...args);
      setStatus('done');
      return true;
    } catch {
      setStatus('failed');
      return false;
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { run, status, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
