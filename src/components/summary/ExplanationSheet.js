import { View } from 'react-native';

import { FLEX } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { describeMetric, Quantity } from '../MetricGrid';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

/** A labelled figure with its explanation. */
export function ExplainedMetric({ label, value, unit, explanation }) {
  return (
    <View accessible>
      <Row isSpread>
        <AppText variant="bodyStrong" style={FLEX.shrink}>
          {label}
        </AppText>
        <Quantity variant="cardTitle" value={value} unit={unit} />
      </Row>
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
    </View>
  );
}

/** Explains `metric`, which needs a `label` and an `explanation`, and then `relatedMetrics`. */
export function ExplanationSheet({ metric, relatedMetrics = [], onClose }) {
  const { strings } = useLocale();

  return (
    <Sheet
      title={metric.value ? describeMetric(metric) : metric.label}
      message={metric.explanation}
      actions={<Button title={strings.common.close} onPress={onClose} />}
      onClose={onClose}
    >
      {relatedMetrics.map((relatedMetric) => (
        <ExplainedMetric key={relatedMetric.label} {...relatedMetric} />
      ))}
    </Sheet>
  );
}
