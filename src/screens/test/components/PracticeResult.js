import { Button } from '../../../components/Button';
import { MetricGrid } from '../../../components/MetricGrid';
import { SheetPanel } from '../../../components/Sheet';
import { formatMetrics } from '../../../components/summary/formatMetric';
import { TouchGuard } from '../../../components/TouchGuard';
import { computeSummary } from '../../../domain/summary';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocale } from '../../../hooks/useLocale';
import { useSessions } from '../../../hooks/useRuntime';

const METRIC_KEYS = ['medianRt', 'lapses', 'falseStarts'];

/** `config` is that of the real test, and `run` the final state of the practice. */
export function PracticeResult({ config, run, onStartTest, onClose }) {
  const locale = useLocale();
  const { strings, format } = locale;
  const isFull = useSessions((state) => state.isFull);
  const title = strings.test[run.endReason === 'completed' ? 'practiceCompleted' : 'practiceEnded'];
  useAnnouncement(title);

  return (
    <>
      <SheetPanel
        icon="flag-outline"
        title={title}
        message={
          isFull
            ? strings.preTest.fullMessage
            : strings.test.practiceMessage(format.minutes(config))
        }
        actions={
          <>
            <Button
              variant="primary"
              title={strings.test.startTest}
              isDisabled={isFull}
              onPress={onStartTest}
            />
            <Button title={strings.common.back} onPress={onClose} />
          </>
        }
      >
        <MetricGrid
          metrics={formatMetrics(METRIC_KEYS, computeSummary(run.finishedTrials), locale)}
        />
      </SheetPanel>
      <TouchGuard />
    </>
  );
}
