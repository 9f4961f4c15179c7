import { useState } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ParticipantField } from '../../../components/ParticipantField';
import { parseParticipant } from '../../../domain/textInput';
import { useLocale } from '../../../hooks/useLocale';
import { useSessions, useSnackbar } from '../../../hooks/useRuntime';

export function ParticipantSheet({ session, onClose }) {
  const { detail, common } = useLocale().strings;
  const saveParticipant = useSessions((state) => state.saveParticipant);
  const showMessage = useSnackbar((state) => state.showMessage);
  const [text, setText] = useState(session.participant ?? '');
  const { participant, error } = parseParticipant(text);

  async function confirmParticipant() {
    await saveParticipant(session.id, participant);
    showMessage(detail.participantSaved);
    onClose();
  }

  return (
    <ConfirmSheet
      title={detail.editParticipant}
      message={detail.editParticipantMessage}
      confirmTitle={common.save}
      confirmVariant="primary"
      failureMessage={detail.participantFailed}
      isConfirmDisabled={error !== null || participant === session.participant}
      onConfirm={confirmParticipant}
      onCancel={onClose}
    >
      <ParticipantField testID="session-participant-input" text={text} onChangeText={setText} />
    </ConfirmSheet>
  );
}
