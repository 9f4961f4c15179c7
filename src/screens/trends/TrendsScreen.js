import { useMemo, useState } from 'react';

import { SelectedPoint } from './components/SelectedPoint';
import { TrendCards } from './components/TrendCards';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SessionFilters } from '../../components/SessionFilters';
import { computeTrend } from '../../domain/trend';
import { useLocale } from '../../hooks/useLocale';
import { useParticipants } from '../../hooks/useParticipants';
import { useSessions } from '../../hooks/useRuntime';

const MIN_POINT_COUNT = 2;

/** Starts on the newest session's series, and returns to it when the chosen participant is gone. */
function useTrendFilter(rows, participants) {
  const [chosenFilter, setChosenFilter] = useState(null);
  const defaultFilter = { protocolId: rows[0]?.config.id, participant: rows[0]?.participant };
  const isChosenValid = participants.includes(chosenFilter?.participant);
  return [isChosenValid ? chosenFilter : defaultFilter, setChosenFilter];
}

function ExcludedNote({ excludedCounts }) {
  const { trends } = useLocale().strings;
  const reasons = Object.entries(excludedCounts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => trends.excludedReasons[reason](count));
  if (reasons.length === 0) return null;
  return (
    <AppText variant="caption" color="mutedText">
      {trends.excluded(reasons.join(', '))}
    </AppText>
  );
}

export function TrendsScreen({ navigation }) {
  const { strings } = useLocale();
  const { trends } = strings;
  const rows = useSessions((state) => state.rows);
  const participants = useParticipants();
  const [filter, setFilter] = useTrendFilter(rows, participants);
  const { protocolId, participant } = filter;
  const [metric, setMetric] = useState('medianRt');
  const [selectedId, setSelectedId] = useState(null);

  const trend = useMemo(
    () => computeTrend(rows, { protocolId, participant, metric }),
    [metric, participant, protocolId, rows],
  );
  const { points } = trend;
  const hasTrend = points.length >= MIN_POINT_COUNT;
  const selectedPoint = points.find((point) => point.row.id === selectedId) ?? points.at(-1);
  const selectPoint = (point) => setSelectedId(point.row.id);

  return (
    <Screen
      title={trends.title}
      footer={
        hasTrend && (
          <SelectedPoint
            points={points}
            point={selectedPoint}
            metric={metric}
            onSelect={selectPoint}
          />
        )
      }
    >
      <ScrollContent>
        {rows.length > 0 && (
          <SessionFilters filter={filter} participants={participants} onChange={setFilter} />
        )}
        {hasTrend ? (
          <>
            <SegmentedControl
              label={trends.title}
              titles={trends.metrics}
              value={metric}
              onChange={setMetric}
            />
            <TrendCards
              trend={trend}
              metric={metric}
              selectedPoint={selectedPoint}
              onSelect={selectPoint}
            />
          </>
        ) : (
          <EmptyState
            icon="trending-up"
            title={trends.tooFewTitle}
            message={trends.tooFewMessage}
            action={{ title: strings.history.startTest, onPress: navigation.goBack }}
          />
        )}
        <ExcludedNote excludedCounts={trend.excludedCounts} />
      </ScrollContent>
    </Screen>
  );
}
