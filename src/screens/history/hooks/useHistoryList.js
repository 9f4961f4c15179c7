import { useMemo, useState } from 'react';

import { filterRows } from '../../../domain/sessionRows';
import { useParticipants } from '../../../hooks/useParticipants';
import { useSessions } from '../../../hooks/useRuntime';

function collectIds(rows) {
  return new Set(rows.map((row) => row.id));
}

/** The filter, the rows that match it, and the selection among those rows. */
export function useHistoryList() {
  const allRows = useSessions((state) => state.rows);
  const participants = useParticipants();
  const [chosenFilter, setChosenFilter] = useState({});
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState(null);

  const { protocolId } = chosenFilter;
  // A participant whose last session is gone is no longer an option.
  const participant = participants.find((candidate) => candidate === chosenFilter.participant);
  const rows = useMemo(
    () => filterRows(allRows, { protocolId, participant }),
    [allRows, participant, protocolId],
  );
  const selectedRows = useMemo(
    () => (selectedIds ? rows.filter((row) => selectedIds.has(row.id)) : []),
    [rows, selectedIds],
  );

  return {
    filter: { protocolId, participant },
    participants,
    rows,
    hasSessions: allRows.length > 0,
    isSelecting: selectedIds !== null,
    isAllSelected: selectedRows.length > 0 && selectedRows.length === rows.length,
    selectedIds,
    selectedRows,

    setFilter(filter) {
      setChosenFilter(filter);
      if (selectedIds) setSelectedIds(collectIds(filterRows(selectedRows, filter)));
    },

    toggleRow(row) {
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(row.id)) nextIds.add(row.id);
      setSelectedIds(nextIds);
    },

    selectAll: () => setSelectedIds(collectIds(rows)),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
