import { Notice } from '../../../components/Notice';
import { assessTiming } from '../../../domain/summary';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../hooks/useLocale';
import { useSessions } from '../../../hooks/useRuntime';

export function ResultNotices({ record, isUnsaved, wasInterrupted, onDismissUnsaved }) {
  const { results, common } = useLocale().strings;
  const saveRecord = useSessions((state) => state.saveRecord);
  const retry = useAsyncAction(() => saveRecord(record));
  const { affectedCount, isDegraded } = assessTiming(record.trials);

  return (
    <>
      {isUnsaved && (
        <Notice
          tone="error"
          title={results.saveFailedTitle}
          message={results.saveFailedMessage}
          actions={[
            { title: common.retry, isBusy: retry.isBusy, onPress: retry.run },
            { title: common.dismiss, onPress: onDismissUnsaved },
          ]}
        />
      )}
      {wasInterrupted && (
        <Notice title={results.interruptedTitle} message={results.interruptedMessage} />
      )}
      {isDegraded && (
        <Notice
          title={results.timingTitle}
          message={results.timingMessage(affectedCount, record.trials.length)}
        />
      )}
    </>
  );
}
