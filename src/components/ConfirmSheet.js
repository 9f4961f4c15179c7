import { Button } from './Button';
import { InlineMessage } from './Notice';
import { Sheet } from './Sheet';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useLocale } from '../hooks/useLocale';

/** Asks before an action. When `onConfirm` rejects, the sheet shows `failureMessage`. */
export function ConfirmSheet({
  confirmTitle,
  confirmVariant = 'destructive',
  cancelTitle,
  failureMessage,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}) {
  const { strings } = useLocale();
  const confirmation = useAsyncAction(onConfirm);
  return (
    <Sheet
      tone="error"
      onClose={onCancel}
      actions={
        <>
          {confirmation.hasFailed && <InlineMessage text={failureMessage} />}
          <Button
            variant={confirmVariant}
            title={confirmTitle}
            isDisabled={isConfirmDisabled}
            isBusy={confirmation.isBusy}
            onPress={confirmation.run}
          />
          <Button title={cancelTitle ?? strings.common.cancel} onPress={onCancel} />
        </>
      }
      {...sheetProps}
    >
      {children}
    </Sheet>
  );
}
