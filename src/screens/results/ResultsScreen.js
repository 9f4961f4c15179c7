import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LeaveUnsavedSheet } from './components/LeaveUnsavedSheet';
import { ResultNotices } from './components/ResultNotices';
import { Button } from '../../components/Button';
import { DiscardNoteSheet, NoteField } from '../../components/NoteField';
import { StatusPill } from '../../components/Pill';
import { Screen, ScrollContent } from '../../components/Screen';
import { SessionSummary } from '../../components/summary/SessionSummary';
import { TouchGuard } from '../../components/TouchGuard';
import { FLEX } from '../../constants/layout';
import { SCREEN_NAMES } from '../../constants/screenNames';
import { parseIsoTime } from '../../domain/time';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { useRuntime, useSessions, useSnackbar } from '../../hooks/useRuntime';
import { useSessionExport } from '../../hooks/useSessionExport';
import { useSessionRecord } from '../../hooks/useSessionRecord';

export function ResultsScreen({ navigation, route }) {
  const { sessionId, wasInterrupted } = route.params;
  const { strings, format } = useLocale();
  const { activeSession } = useRuntime();
  const showError = useSnackbar((state) => state.showError);
  const isUnsaved = useSessions((state) => state.unsavedSessionId === sessionId);

  // The record in memory shows at once. The stored one follows, with any later edit.
  const [finishedRecord] = useState(() => activeSession.getState().record);
  const record = useSessionRecord(sessionId) ?? finishedRecord;
  const { session } = record;

  const noteEditor = useNoteEditor(session);
  const sessionExport = useSessionExport(sessionId, noteEditor);
  // Saving a note writes the whole record, so it also saves an unsaved session.
  const guard = useLeaveGuard(
    isUnsaved || noteEditor.isDirty,
    () => noteEditor.isDirty && noteEditor.saveDraft(),
  );

  async function viewTrials() {
    // Session detail edits the same note, so a draft must not stay behind on this screen.
    if ((await noteEditor.saveDraft()) || isUnsaved) {
      navigation.navigate(SCREEN_NAMES.sessionDetail, { sessionId, initialTab: 'trials' });
    } else {
      showError(strings.note.leaveTitle);
    }
  }

  return (
    <>
      <Screen
        title={strings.results.title}
        subtitle={format.details(
          format.dayAndTime(parseIsoTime(session.startedAt)),
          format.protocol(session.configSnapshot),
          session.participant,
        )}
        leading={null}
        trailing={<StatusPill status={session.status} />}
        footer={
          <>
            <Button title={strings.results.viewTrials} style={FLEX.grow} onPress={viewTrials} />
            <Button
              testID="export-csv-button"
              title={strings.export.exportCsv}
              isBusy={sessionExport.isBusy}
              style={FLEX.grow}
              onPress={sessionExport.run}
            />
            <Button
              testID="done-button"
              variant="primary"
              title={strings.common.done}
              style={styles.doneButton}
              onPress={navigation.goBack}
            />
          </>
        }
      >
        <ScrollContent>
          <ResultNotices
            record={record}
            isUnsaved={isUnsaved}
            wasInterrupted={wasInterrupted}
            onDismissUnsaved={navigation.goBack}
          />
          <SessionSummary record={record} />
          <NoteField editor={noteEditor} />
        </ScrollContent>
      </Screen>
      {guard.isConfirming &&
        (isUnsaved ? <LeaveUnsavedSheet guard={guard} /> : <DiscardNoteSheet guard={guard} />)}
      <TouchGuard />
    </>
  );
}

const styles = StyleSheet.create({ doneButton: { flexGrow: 1, minWidth: 96 } });
