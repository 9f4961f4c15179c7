import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { InlineMessage } from './Notice';
import { TextField } from './TextField';
import { SPACING } from '../constants/layout';
import { TYPE_SCALE } from '../constants/typeScale';
import { MAX_NOTE_LENGTH } from '../domain/textInput';
import { useLocale } from '../hooks/useLocale';

const COUNTER_THRESHOLD = 0.9 * MAX_NOTE_LENGTH;

function NoteStatus({ editor }) {
  const { note } = useLocale().strings;
  if (editor.isTooLong) {
    return <InlineMessage text={note.tooLong(editor.characterCount - MAX_NOTE_LENGTH)} />;
  }
  if (editor.saveStatus === 'failed') return <InlineMessage text={note.saveFailed} />;
  if (editor.saveStatus === 'saved') {
    return <InlineMessage tone="valid" icon="checkmark-circle" text={note.saved} />;
  }
  if (editor.characterCount < COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="caption" color="mutedText">
      {note.counter(editor.characterCount, MAX_NOTE_LENGTH)}
    </AppText>
  );
}

/** `editor` comes from `useNoteEditor`. The input has no `maxLength`, which would cut a paste. */
export function NoteField({ editor }) {
  const { strings } = useLocale();

  function saveNote() {
    Keyboard.dismiss();
    editor.saveDraft();
  }

  return (
    <View style={styles.container}>
      <TextField
        testID="note-input"
        label={strings.note.label}
        isLabelHidden
        placeholder={strings.note.placeholder}
        multiline

        value={editor.text}
        isInvalid={editor.isTooLong}
        onChangeText={editor.changeText}
        action={
          <Button
            testID="save-note-button"
            variant="link"
            title={strings.note.save}
            isDisabled={!editor.isDirty || editor.isTooLong}
            style={styles.saveButton}
            onPress={saveNote}
          />
        }
      />
      <View style={styles.status}>
        <NoteStatus editor={editor} />
      </View>
    </View>
  );
}

/** Asks before leaving with a note that could not be saved. `guard` is from `useLeaveGuard`. */
export function DiscardNoteSheet({ guard }) {
  const { strings } = useLocale();
  return (
    <ConfirmSheet
      icon="create-outline"
      title={strings.note.leaveTitle}
      message={strings.note.leaveMessage}
      confirmTitle={strings.note.discard}
      cancelTitle={strings.common.keepEditing}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  // The field ends its screen, so a message without reserved space would appear out of view.
  status: { minHeight: TYPE_SCALE.caption.lineHeight },
  saveButton: { alignSelf: 'flex-start', maxWidth: '45%' },
});
