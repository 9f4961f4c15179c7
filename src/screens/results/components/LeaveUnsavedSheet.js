import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useLocale } from '../../../hooks/useLocale';
import { useSessions } from '../../../hooks/useRuntime';

/** Says what leaving an unsaved session costs. `guard` comes from `useLeaveGuard`. */
export function LeaveUnsavedSheet({ guard }) {
  const { results } = useLocale().strings;
  const loadSessions = useSessions((state) => state.loadSessions);

  function leaveUnsaved() {
    guard.confirmLeave();
    // Drops the copy in memory, and recovers the trials that reached storage.
    loadSessions();
  }

  return (
    <ConfirmSheet
      icon="warning-outline"
      title={results.leaveTitle}
      message={results.leaveMessage}
      confirmTitle={results.leave}
      cancelTitle={results.stay}
      onConfirm={leaveUnsaved}
      onCancel={guard.cancelLeave}
    />
  );
}
