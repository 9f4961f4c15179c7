import { useMemo } from 'react';

import { PickerChip } from './PickerChip';
import { Row } from './Row';
import { DEFAULT_CONFIGS } from '../domain/protocols';
import { useLocale } from '../hooks/useLocale';

function compareParticipants(first, second) {
  if (first === null || second === null) return first === null ? -1 : 1;
  return first.toLowerCase() < second.toLowerCase() ? -1 : 1;
}

/** Edits a `filter` of `filterRows`. `canMatchAll` adds the options that switch a criterion off. */
export function SessionFilters({ filter, participants, canMatchAll = false, onChange }) {
  const { strings, format } = useLocale();
  const addMatchAll = (title, options) => (canMatchAll ? [{ title }, ...options] : options);

  const protocolOptions = Object.values(DEFAULT_CONFIGS).map((config) => ({
    value: config.id,
    title: format.minutes(config),
  }));
  const participantOptions = useMemo(
    () =>
      participants
        .slice()
        .sort(compareParticipants)
        .map((value) => ({ value, title: value ?? strings.participant.none })),
    [participants, strings],
  );

  return (
    <Row>
      <PickerChip
        label={strings.history.protocolFilter}
        options={addMatchAll(strings.history.allProtocols, protocolOptions)}
        value={filter.protocolId}
        onChange={(protocolId) => onChange({ ...filter, protocolId })}
      />
      <PickerChip
        label={strings.participant.label}
        options={addMatchAll(strings.history.allParticipants, participantOptions)}
        value={filter.participant}
        onChange={(participant) => onChange({ ...filter, participant })}
      />
    </Row>
  );
}
