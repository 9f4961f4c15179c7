import { useAsyncAction } from './useAsyncAction';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

/**
 * Returns the action that writes the trials file of `sessionId` and opens the share sheet. It
 * first saves the draft of `noteEditor`, because sharing can take the user out of the app.
 */
export function useSessionExport(sessionId, noteEditor) {
  const { strings } = useLocale();
  const { exporter, snackbar } = useRuntime();
  const { showMessage, showError } = snackbar.getState();

  return useAsyncAction(async () => {
    await noteEditor.saveDraft();
    try {
      const shareResult = await exporter.shareFile(await exporter.writeSessionFile(sessionId));
      if (shareResult === 'closed') showMessage(strings.export.shareClosed);
      else showError(strings.export.shareUnavailable);
    } catch {
      showError(strings.export.failed);
    }
  });
}
