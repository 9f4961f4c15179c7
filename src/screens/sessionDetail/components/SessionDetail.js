import { useState } from 'react';
import { View } from 'react-native';

import { SetupTab } from './SetupTab';
import { SpeedPerMinuteCard } from './SpeedPerMinuteCard';
import { TrialTable } from './TrialTable';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { DeleteSessionsSheet } from '../../../components/DeleteSessionsSheet';
import { DiscardNoteSheet, NoteField } from '../../../components/NoteField';
import { StatusPill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Screen, ScrollContent, Toolbar } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SessionSummary } from '../../../components/summary/SessionSummary';
import { FLEX } from '../../../constants/layout';
import { parseIsoTime } from '../../../domain/time';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLocale } from '../../../hooks/useLocale';
import { useNoteEditor } from '../../../hooks/useNoteEditor';
import { useSessionExport } from '../../../hooks/useSessionExport';

export function SessionDetail({ record, initialTab, onDeleted }) {
  const { strings, format } = useLocale();
  const { session } = record;
  const [tab, setTab] = useState(initialTab);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const noteEditor = useNoteEditor(session);
  const sessionExport = useSessionExport(session.id, noteEditor);
  const guard = useLeaveGuard(noteEditor.isDirty, noteEditor.saveDraft);

  return (
    <Screen
      title={strings.detail.title}
      trailing={
        <Row>
          <IconButton
            testID="export-session-button"
            icon="share-outline"
            label={strings.export.exportCsv}
            isDisabled={sessionExport.isBusy}
            onPress={sessionExport.run}
          />
          <IconButton
            icon="trash-outline"
            tone="error"
            label={strings.detail.delete}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Row>
      }
    >
      <Toolbar>
        <Row>
          <View style={FLEX.fill}>
            <AppText variant="captionStrong">
              {format.fullDateTime(parseIsoTime(session.startedAt))}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {format.details(format.protocolTitle(session.configSnapshot), session.participant)}
            </AppText>
          </View>
          <StatusPill status={session.status} />
        </Row>
        <SegmentedControl
          label={strings.detail.title}
          titles={strings.detail.tabs}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      {tab === 'summary' && (
        <ScrollContent>
          <SessionSummary record={record} />
          {record.trials.length > 0 && <SpeedPerMinuteCard record={record} />}
          <NoteField editor={noteEditor} />
        </ScrollContent>
      )}
      {tab === 'trials' && <TrialTable trials={record.trials} />}
      {tab === 'setup' && <SetupTab record={record} />}
      {isConfirmingDelete && (
        <DeleteSessionsSheet
          sessionIds={[session.id]}
          onDeleted={onDeleted}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {guard.isConfirming && <DiscardNoteSheet guard={guard} />}
    </Screen>
  );
}
