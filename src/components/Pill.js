import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FLEX, RADII, SPACING } from '../constants/layout';
import { useLocale } from '../hooks/useLocale';
import { usePalette } from '../hooks/usePalette';
import { OutcomeSymbol } from './plot/Marks';
import { Row } from './Row';

export function Pill({ text, tone = 'neutral', icon, symbol }) {
  const { tint } = usePalette().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {symbol}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="pill" tone={tone} style={FLEX.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

/** Shows an outcome by colour, shape and word. */
export function OutcomePill({ outcome, text }) {
  return <Pill text={text} tone={outcome} symbol={<OutcomeSymbol outcome={outcome} />} />;
}

/** `isQuiet` is for lists, where only the aborted sessions should stand out. */
export function StatusPill({ status, isQuiet = false }) {
  const text = useLocale().strings.statuses[status];
  if (status === 'aborted') return <Pill text={text} tone="accent" />;
  return isQuiet ? <Pill text={text} /> : <Pill text={text} tone="valid" icon="checkmark" />;
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
