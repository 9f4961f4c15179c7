import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MetricGrid } from '../../../components/MetricGrid';
import { StatusPill } from '../../../components/Pill';
import { RtPlot } from '../../../components/plot/RtPlot';
import { Row } from '../../../components/Row';
import { StimulusPreview } from '../../../components/StimulusPreview';
import { formatMetrics } from '../../../components/summary/formatMetric';
import { MedianHeadline } from '../../../components/summary/MedianHeadline';
import { FLEX, SPACING } from '../../../constants/layout';
import { DARK_PALETTE } from '../../../constants/palette';
import { useBaseline } from '../../../hooks/useBaseline';
import { useLocale } from '../../../hooks/useLocale';
import { PaletteContext } from '../../../hooks/usePalette';
import { useSessionRecord } from '../../../hooks/useSessionRecord';

const METRIC_KEYS = ['meanReciprocal', 'lapses', 'falseStarts'];

function EmptyCard() {
  const { home } = useLocale().strings;
  return (
    <Card style={styles.emptyCard}>
      <StimulusPreview digits="000" />
      <AppText variant="cardTitle" style={styles.emptyTitle}>
        {home.emptyTitle}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.emptyMessage}>
        {home.emptyMessage}
      </AppText>
    </Card>
  );
}

function RecordSummary({ record }) {
  const locale = useLocale();
  const baseline = useBaseline(record);
  return (
    <>
      <MedianHeadline medianRt={record.summary.medianRt} baseline={baseline} />
      {record.summary.medianRt !== null && <RtPlot record={record} isCompact />}
      <MetricGrid metrics={formatMetrics(METRIC_KEYS, record.summary, locale)} />
    </>
  );
}

function SessionButton({ row, onPress }) {
  const { strings, format } = useLocale();
  const record = useSessionRecord(row.id);
  return (
    <Card
      testID="last-session-card"
      style={[styles.card, !record && styles.loadingCard]}
      onPress={onPress}
    >
      <Row>
        <AppText variant="caption" color="mutedText" style={FLEX.fill}>
          {format.details(
            strings.home.lastSession,
            format.dayAndTime(row.startTime),
            format.protocol(row.config),
            row.participant,
          )}
        </AppText>
        {row.status === 'aborted' && <StatusPill status={row.status} />}
        <Icon name="chevron-forward" size={16} color="mutedText" />
      </Row>
      {record && <RecordSummary record={record} />}
    </Card>
  );
}

/** The newest session `row`, or the empty prompt without one. Dark in both themes. */
export function LastSessionCard({ row, onPress }) {
  return (
    <PaletteContext value={DARK_PALETTE}>
      {row ? <SessionButton row={row} onPress={onPress} /> : <EmptyCard />}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  /** About the height of a loaded card, so that the protocol cards do not jump. */
  loadingCard: { minHeight: 272 },
  emptyCard: { alignItems: 'center', gap: SPACING.xs, paddingVertical: 2 * SPACING.lg },
  emptyTitle: { marginTop: SPACING.lg, textAlign: 'center' },
  emptyMessage: { maxWidth: 260, textAlign: 'center' },
});
