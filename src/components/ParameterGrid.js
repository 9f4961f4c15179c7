import { MetricGrid } from './MetricGrid';
import { useLocale } from '../hooks/useLocale';

/** The parameters of a protocol `config`. */
export function ParameterGrid({ config }) {
  const { strings, format } = useLocale();
  const { parameters, units, common } = strings;
  const formatSeconds = (valueMs) => format.count(valueMs / 1000);
  const interval = `${formatSeconds(config.isiMinMs)}–${formatSeconds(config.isiMaxMs)}`;

  return (
    <MetricGrid
      metrics={[
        { label: parameters.duration, value: config.durationSec / 60, unit: units.minutes },
        { label: parameters.interval, value: interval, unit: units.seconds },
        { label: parameters.lapse, value: config.lapseMs, unit: units.ms },
        { label: parameters.falseStart, value: `<${config.falseStartMs}`, unit: units.ms },
        { label: parameters.timeout, value: formatSeconds(config.timeoutMs), unit: units.seconds },
        { label: parameters.feedback, value: config.feedback ? common.on : common.off },
      ]}
    />
  );
}
