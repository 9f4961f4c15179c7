import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useBaseline } from '../../hooks/useBaseline';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { OutcomePill } from '../Pill';
import { RtPlot } from '../plot/RtPlot';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { ExplanationSheet } from './ExplanationSheet';
import { formatMetric, formatMetrics } from './formatMetric';
import { MedianHeadline } from './MedianHeadline';
import { listOutcomeCounts } from './outcomeCounts';
import { StatisticsGrid } from './StatisticsGrid';

const OUTCOME_METRIC_KEYS = ['validCount', 'lapses', 'falseStarts', 'timeouts'];
const STATISTIC_KEYS = [
  'meanReciprocal',
  'meanRt',
  'sdRt',
  'fastest10Mean',
  'slowest10Mean',
  'performanceScore',
  'trials',
  'timeouts',
  'actualDurationMs',
];

/** The two cards that Results and Session detail share: median and plot, then the statistics. */
export function SessionSummary({ record }) {
  const locale = useLocale();
  const { strings } = locale;
  const { summary } = record;
  const baseline = useBaseline(record);
  const [explanation, setExplanation] = useState(null);

  function explainMedian() {
    const usualMetric = {
      ...formatMetric('medianRt', baseline?.usualRtMs ?? null, locale),
      ...strings.metrics.baseline,
    };
    const metric = formatMetric('medianRt', summary.medianRt, locale);
    setExplanation({ metric, relatedMetrics: baseline ? [usualMetric] : [] });
  }

  function explainOutcomes() {
    const relatedMetrics = formatMetrics(OUTCOME_METRIC_KEYS, summary, locale);
    setExplanation({ metric: { label: strings.summary.outcomesTitle }, relatedMetrics });
  }

  return (
    <>
      <Card style={styles.plotCard}>
        <Touchable accessibilityHint={strings.summary.explainAction} onPress={explainMedian}>
          <MedianHeadline medianRt={summary.medianRt} baseline={baseline} />
        </Touchable>
        {record.trials.length > 0 && <RtPlot record={record} />}
        <Touchable
          accessibilityHint={strings.summary.explainAction}
          style={styles.outcomes}
          onPress={explainOutcomes}
        >
          <Row gap="xs" isWrapping>
            {listOutcomeCounts(summary, strings).map(({ outcome, text }) => (
              <OutcomePill key={outcome} outcome={outcome} text={text} />
            ))}
          </Row>
        </Touchable>
      </Card>
      <Card>
        <StatisticsGrid record={record} metricKeys={STATISTIC_KEYS} />
        <AppText variant="caption" color="mutedText">
          {strings.summary.explanationHint}
        </AppText>
      </Card>
      {explanation && <ExplanationSheet {...explanation} onClose={() => setExplanation(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  plotCard: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  outcomes: { justifyContent: 'center', marginTop: -SPACING.md, paddingVertical: SPACING.sm },
});
