import { useEffect, useState } from 'react';

import { useSessions } from './useRuntime';

/**
 * Returns the record of `sessionId` and reloads it after every change to the Store. The result is
 * undefined while it loads, and null when it is missing or unreadable.
 */
export function useSessionRecord(sessionId) {
  const readRecord = useSessions((state) => state.readRecord);
  const revision = useSessions((state) => state.revision);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    readRecord(sessionId).then((record) => {
      if (isCurrent) setResult({ sessionId, record });
    });
    return () => {
      isCurrent = false;
    };
  }, [readRecord, revision, sessionId]);

  return result?.sessionId === sessionId ? result.record : undefined;
}
