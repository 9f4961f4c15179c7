import { useEffect, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';

const INITIAL_TABLE_NAMES = ['trials', 'sessions'];

/**
 * Writes the trials and sessions files of `rows`, which must keep its identity. `status` is
 * `writing`, `ready` or `failed`. Unmounting cancels the write and removes its partial files.
 */
export function useBulkExport(rows) {
  const { exporter, sessions } = useRuntime();
  const [exportDate] = useState(() => new Date());
  const [request, setRequest] = useState({ tableNames: INITIAL_TABLE_NAMES });
  const [progress, setProgress] = useState({ status: 'writing', processedCount: 0 });
  const [output, setOutput] = useState({ files: [], skippedCount: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (processedCount) => setProgress({ status: 'writing', processedCount });
    exporter
      .writeBulkFiles({ rows, tableNames: request.tableNames, exportDate, signal, onProgress })
      .then(({ tableFiles, skippedCount }) => {
        setOutput(({ files }) => ({ files: [...files, ...tableFiles], skippedCount }));
        setProgress({ status: 'ready' });
      })
      .catch(() => setProgress({ status: 'failed' }))
      .finally(sessions.getState().refreshList);
    return () => controller.abort();
  }, [exportDate, exporter, request, rows, sessions]);

  function writeTables(tableNames) {
    setProgress({ status: 'writing', processedCount: 0 });
    setRequest({ tableNames });
  }

  return {
    ...progress,
    ...output,
    retryWrite: () => writeTables(request.tableNames),
    addTimingFile: () => writeTables(['timing']),
  };
}
