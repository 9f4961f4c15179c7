import { useState } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { InlineMessage } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { useLocale } from '../../../hooks/useLocale';
import { useRuntime } from '../../../hooks/useRuntime';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet({ onDeleted, onCancel }) {
  const { settings, history, common } = useLocale().strings;
  const { deleteAllData } = useRuntime();
  const [text, setText] = useState('');
  const word = text.trim();
  const isConfirmed = word === CONFIRMATION_WORD;

  return (
    <ConfirmSheet
      title={settings.deleteAllTitle}
      message={settings.deleteAllMessage}
      confirmTitle={common.delete}
      failureMessage={history.deleteFailed}
      isConfirmDisabled={!isConfirmed}
      onConfirm={() => deleteAllData().then(onDeleted)}
      onCancel={onCancel}
    >
      <TextField
        testID="delete-all-input"
        label={settings.deleteAllPrompt(CONFIRMATION_WORD)}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
      />
      {!isConfirmed && word.toUpperCase() === CONFIRMATION_WORD && (
        <InlineMessage text={settings.deleteAllCase(CONFIRMATION_WORD)} />
      )}
    </ConfirmSheet>
  );
}
