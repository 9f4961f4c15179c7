import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime, useSnackbar } from '../../hooks/useRuntime';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { ExportFileRow } from './ExportFileRow';
import { ExportProgress } from './ExportProgress';
import { useBulkExport } from './useBulkExport';

function BulkExportSheet({ rows, unreadableCount, onClose }) {
  const { strings } = useLocale();
  const { exporter } = useRuntime();
  const showMessage = useSnackbar((state) => state.showMessage);
  const bulkExport = useBulkExport(rows);
  const { status, files } = bulkExport;
  const skippedCount = unreadableCount + bulkExport.skippedCount;
  const isWriting = status === 'writing';
  const canAddTiming = status === 'ready' && !files.some((file) => file.tableName === 'timing');

  // The sheet stays open while sharing: iOS presents the share sheet from it.
  const [shareResult, setShareResult] = useState(null);
  const sharing = useAsyncAction(async (file) => {
    setShareResult(null);
    setShareResult(await exporter.shareFile(file));
  });

  function closeSheet() {
    if (isWriting) showMessage(strings.export.cancelled);
    onClose();
  }

  return (
    <Sheet
      title={strings.export.title(rows.length)}
      message={strings.export.privacy}
      onClose={closeSheet}
      actions={
        <>
          {shareResult === 'closed' && (
            <Notice tone="neutral" message={strings.export.shareClosed} />
          )}
          {shareResult === 'unavailable' && (
            <Notice tone="error" message={strings.export.shareUnavailable} />
          )}
          {sharing.hasFailed && <Notice tone="error" message={strings.export.shareFailed} />}
          {status === 'failed' && (
            <Button
              variant="primary"
              title={strings.common.retry}
              onPress={bulkExport.retryWrite}
            />
          )}
          <Button title={strings.common[isWriting ? 'cancel' : 'close']} onPress={closeSheet} />
        </>
      }
    >
      {skippedCount > 0 && <Notice message={strings.export.skipped(skippedCount)} />}
      {files.map((file) => (
        <ExportFileRow key={file.tableName} file={file} onShare={sharing.run} />
      ))}
      {isWriting && (
        <ExportProgress processedCount={bulkExport.processedCount} sessionCount={rows.length} />
      )}
      {status === 'failed' && <Notice tone="error" message={strings.export.failed} />}
      {canAddTiming && (
        <Button
          variant="link"
          icon="add"
          title={strings.export.addTiming}
          onPress={bulkExport.addTimingFile}
        />
      )}
    </Sheet>
  );
}

/**
 * Exports `rows` as they are when the sheet opens. `unreadableCount` is the number of sessions
 * that belong in the export but have no row.
 */
export function ExportSheet({ rows, unreadableCount = 0, onClose }) {
  const { strings } = useLocale();
  const [selection] = useState({ rows, unreadableCount });
  if (selection.rows.length > 0) return <BulkExportSheet {...selection} onClose={onClose} />;

  return (
    <Sheet
      icon="document-text-outline"
      title={strings.export.emptyTitle}
      message={strings.export.emptyMessage}
      actions={<Button title={strings.common.close} onPress={onClose} />}
      onClose={onClose}
    >
      {unreadableCount > 0 && <Notice message={strings.export.skipped(unreadableCount)} />}
    </Sheet>
  );
}
