import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/Notice';
import { SheetPanel } from '../../../components/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../hooks/useLocale';

/** The session is already stored as aborted, so nothing is lost if the app closes here. */
export function StopConfirmation({ run, onSave, onDiscard }) {
  const { strings, format } = useLocale();
  const { test } = strings;
  const discard = useAsyncAction(onDiscard);
  useAnnouncement(test.stoppedTitle);

  return (
    <SheetPanel
      icon="stop-circle-outline"
      title={test.stoppedTitle}
      message={test.stoppedMessage(run.finishedTrials.length, format.duration(run.durationMs))}
      actions={
        <>
          {discard.hasFailed && <InlineMessage text={test.discardFailed} />}
          <Button
            variant="primary"
            title={test.saveAborted}
            isDisabled={discard.isBusy}
            onPress={onSave}
          />
          <Button
            variant="destructive"
            title={test.discard}
            isBusy={discard.isBusy}
            onPress={discard.run}
          />
        </>
      }
    />
  );
}
