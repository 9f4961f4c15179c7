import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AboutSheet } from './components/AboutSheet';
import { DeleteAllSheet } from './components/DeleteAllSheet';
import { PreferenceCards } from './components/PreferenceCards';
import { ProtocolsCard } from './components/ProtocolsCard';
import { useUnsavedProtocols } from './hooks/useUnsavedProtocols';
import { Card, Divider } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ExportSheet } from '../../components/export/ExportSheet';
import { IconRow } from '../../components/IconRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { useSessions, useSettings, useSnackbar } from '../../hooks/useRuntime';

/** The share of the window kept clear under a focused field, so that Save is above the keyboard. */
const KEYBOARD_OFFSET_RATIO = 0.3;

function UnsavedChangesGuard() {
  const { strings, format } = useLocale();
  const { settings } = strings;
  const clearDrafts = useSettings((state) => state.clearDrafts);
  const unsavedConfigs = useUnsavedProtocols();
  const guard = useLeaveGuard(unsavedConfigs.length > 0);

  function discardAndLeave() {
    guard.confirmLeave();
    clearDrafts();
  }

  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      icon="create-outline"
      title={settings.leaveTitle}
      message={settings.leaveMessage(unsavedConfigs.map(format.minutes).join(', '))}
      confirmTitle={settings.discard}
      cancelTitle={strings.common.keepEditing}
      onConfirm={discardAndLeave}
      onCancel={guard.cancelLeave}
    />
  );
}

export function SettingsScreen() {
  const { settings, about } = useLocale().strings;
  const { height } = useWindowDimensions();
  const rows = useSessions((state) => state.rows);
  const unreadableCount = useSessions((state) => state.unreadableCount);
  const showMessage = useSnackbar((state) => state.showMessage);
  const [openSheet, setOpenSheet] = useState(null);
  const [deletionCount, setDeletionCount] = useState(0);
  const closeSheet = () => setOpenSheet(null);

  function finishDeletion() {
    closeSheet();
    setDeletionCount(deletionCount + 1);
    showMessage(settings.deletedAll);
  }

  return (
    <Screen title={settings.title}>
      <ScrollContent keyboardOffset={KEYBOARD_OFFSET_RATIO * height}>
        {/* The key restarts the form from the defaults after all data is deleted. */}
        <ProtocolsCard key={deletionCount} />
        <PreferenceCards />
        <Card>
          <IconRow
            testID="export-all-button"
            icon="share-outline"
            title={settings.exportAll}
            caption={settings.exportAllHint(rows.length)}
            onPress={() => setOpenSheet('export')}
          />
          <Divider />
          <IconRow
            icon="trash-outline"
            tone="error"
            title={settings.deleteAll}
            onPress={() => setOpenSheet('deleteAll')}
          />
        </Card>
        <Card>
          <IconRow
            icon="information-circle-outline"
            tone="neutral"
            title={about.title}
            caption={about.hint}
            onPress={() => setOpenSheet('about')}
          />
        </Card>
      </ScrollContent>
      {openSheet === 'export' && (
        <ExportSheet rows={rows} unreadableCount={unreadableCount} onClose={closeSheet} />
      )}
      {openSheet === 'deleteAll' && (
        <DeleteAllSheet onDeleted={finishDeletion} onCancel={closeSheet} />
      )}
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
      <UnsavedChangesGuard />
    </Screen>
  );
}
