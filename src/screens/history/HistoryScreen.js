import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { HistoryContent } from './components/HistoryContent';
import { useHistoryList } from './hooks/useHistoryList';
import { Button, IconButton } from '../../components/Button';
import { DeleteSessionsSheet } from '../../components/DeleteSessionsSheet';
import { ExportSheet } from '../../components/export/ExportSheet';
import { Screen } from '../../components/Screen';
import { FLEX } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { useSessions } from '../../hooks/useRuntime';

export function HistoryScreen() {
  const { strings } = useLocale();
  const { history } = strings;
  const list = useHistoryList();
  const canSelect = useSessions((state) => state.status === 'ready') && list.rows.length > 0;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isSelectionEmpty = list.selectedRows.length === 0;

  // Back leaves the selection before it leaves the screen.
  usePreventRemove(list.isSelecting, list.endSelection);

  function finishDeletion() {
    closeSheet();
    list.endSelection();
  }

  const browsingFrame = {
    title: history.title,
    trailing: canSelect && (
      <Button variant="link" title={history.select} onPress={list.selectNone} />
    ),
  };

  const selectionFrame = {
    title: history.selectedCount(list.selectedRows.length),
    leading: <IconButton icon="close" label={history.endSelection} onPress={list.endSelection} />,
    trailing: (
      <Button
        variant="link"
        title={list.isAllSelected ? history.selectNone : history.selectAll}
        isDisabled={!canSelect}
        onPress={list.isAllSelected ? list.selectNone : list.selectAll}
      />
    ),
    footer: (
      <>
        <Button
          variant="destructive"
          icon="trash-outline"
          title={strings.common.delete}
          isDisabled={isSelectionEmpty}
          style={FLEX.grow}
          onPress={() => setOpenSheet('delete')}
        />
        <Button
          variant="primary"
          icon="share-outline"
          title={strings.export.exportCsv}
          isDisabled={isSelectionEmpty}
          style={FLEX.grow}
          onPress={() => setOpenSheet('export')}
        />
      </>
    ),
  };

  return (
    <Screen {...(list.isSelecting ? selectionFrame : browsingFrame)}>
      <HistoryContent list={list} />
      {openSheet === 'export' && <ExportSheet rows={list.selectedRows} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteSessionsSheet
          sessionIds={list.selectedRows.map((row) => row.id)}
          onDeleted={finishDeletion}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
