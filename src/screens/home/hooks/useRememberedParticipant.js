import { useState } from 'react';

import { parseParticipant } from '../../../domain/textInput';
import { useLocale } from '../../../hooks/useLocale';
import { useSettings, useSnackbar } from '../../../hooks/useRuntime';

/** The text of Home's participant field, which starts as the label of the previous test. */
export function useRememberedParticipant() {
  const { strings } = useLocale();
  const lastParticipant = useSettings((state) => state.prefs.lastParticipant);
  const savePrefs = useSettings((state) => state.savePrefs);
  const showError = useSnackbar((state) => state.showError);
  const [draft, setDraft] = useState(null);
  const text = draft ?? lastParticipant;
  const { participant, error } = parseParticipant(text);

  async function rememberParticipant() {
    if (draft === null || error) return;
    try {
      await savePrefs({ lastParticipant: participant ?? '' });
      setDraft((currentDraft) => (currentDraft === draft ? null : currentDraft));
    } catch {
      showError(strings.participant.rememberFailed);
    }
  }

  return { text, participant, isValid: error === null, setText: setDraft, rememberParticipant };
}
