import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { useLocale } from '../hooks/useLocale';
import { useSessions, useSnackbar } from '../hooks/useRuntime';

export function DeleteSessionsSheet({ sessionIds, onDeleted, onCancel }) {
  const { strings } = useLocale();
  const deleteSessions = useSessions((state) => state.deleteSessions);
  const showMessage = useSnackbar((state) => state.showMessage);
  // `sessionIds` shrinks as the rows disappear, and the sheet must keep naming what was asked.
  const [confirmedIds] = useState(sessionIds);

  async function confirmDeletion() {
    await deleteSessions(confirmedIds);
    showMessage(strings.history.deleted(confirmedIds.length));
    onDeleted();
  }

  return (
    <ConfirmSheet
      icon="trash-outline"
      title={strings.history.deleteTitle(confirmedIds.length)}
      message={strings.history.deleteMessage}
      confirmTitle={strings.common.delete}
      failureMessage={strings.history.deleteFailed}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    />
  );
}
