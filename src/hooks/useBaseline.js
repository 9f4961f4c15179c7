import { useMemo } from 'react';

import { useSessions } from './useRuntime';
import { computeBaseline } from '../domain/baseline';
import { createSessionRow } from '../domain/sessionRows';

/** Returns `computeBaseline` of `record` against the stored sessions. */
export function useBaseline(record) {
  const rows = useSessions((state) => state.rows);
  return useMemo(() => computeBaseline(createSessionRow(record), rows), [record, rows]);
}
