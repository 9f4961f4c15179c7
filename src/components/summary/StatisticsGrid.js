import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { MetricGrid } from '../MetricGrid';
import { ExplanationSheet } from './ExplanationSheet';
import { formatMetrics } from './formatMetric';

/** The `metricKeys` of `record`. A tap on one explains it. */
export function StatisticsGrid({ record, metricKeys }) {
  const locale = useLocale();
  const [explainedMetric, setExplainedMetric] = useState(null);
  const values = { ...record.summary, actualDurationMs: record.session.actualDurationMs };
  return (
    <>
      <MetricGrid
        metrics={formatMetrics(metricKeys, values, locale)}
        onSelect={setExplainedMetric}
      />
      {explainedMetric && (
        <ExplanationSheet metric={explainedMetric} onClose={() => setExplainedMetric(null)} />
      )}
    </>
  );
}
