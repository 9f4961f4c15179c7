import { useMemo } from 'react';

import { useSessions } from './useRuntime';
import { listParticipants } from '../domain/sessionRows';

/** Returns the participants of the stored sessions, most recent first; null is "no label". */
export function useParticipants() {
  const rows = useSessions((state) => state.rows);
  return useMemo(() => listParticipants(rows), [rows]);
}
