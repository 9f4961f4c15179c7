import { useState } from 'react';

import { useInterruption } from './useInterruption';
import { useSessions } from './useRuntime';
import { countCharacters, MAX_NOTE_LENGTH } from '../domain/textInput';

/** The note of `session` and its unsaved draft, which is also saved when the app is left. */
export function useNoteEditor(session) {
  const saveNote = useSessions((state) => state.saveNote);
  const [draft, setDraft] = useState(null);
  const [saveStatus, setSaveStatus] = useState('idle');

  // Without a draft the editor follows the stored note, which another screen can change.
  if (draft === session.note) setDraft(null);

  const text = draft ?? session.note;
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;

  /** Resolves with whether the stored note now equals the text. */
  async function saveDraft() {
    if (draft === null) return true;
    if (isTooLong) return false;
    try {
      await saveNote(session.id, draft);
      setSaveStatus('saved');
      return true;
    } catch {
      setSaveStatus('failed');
      return false;
    }
  }

  useInterruption(saveDraft);

  return {
    text,
    characterCount,
    isTooLong,
    isDirty: draft !== null,
    saveStatus,
    saveDraft,
    changeText(nextText) {
      setDraft(nextText);
      setSaveStatus('idle');
    },
  };
}
