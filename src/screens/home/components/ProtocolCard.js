import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { FLEX, RADII, SPACING } from '../../../constants/layout';
import { DEFAULT_CONFIGS, isCustomConfig } from '../../../domain/protocols';
import { useLocale } from '../../../hooks/useLocale';
import { usePalette } from '../../../hooks/usePalette';

const RING_SIZE = 48;
const RING_WIDTH = 4;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The minutes, in a ring that is full for the longest protocol. */
function DurationRing({ durationSec }) {
  const { mark, tint } = usePalette().tones.accent;
  const arcLength = (RING_LENGTH * durationSec) / DEFAULT_CONFIGS.pvt10.durationSec;
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} fill="none" style={styles.arc}>
        <Circle {...circle} stroke={tint} />
        <Circle
          {...circle}
          stroke={mark}
          strokeLinecap="round"
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          strokeDasharray={[arcLength, RING_LENGTH]}
        />
      </Svg>
      <AppText variant="cardTitle" allowFontScaling={false}>
        {durationSec / 60}
      </AppText>
    </View>
  );
}

export function ProtocolCard({ config, onPress }) {
  const { strings, format } = useLocale();
  const { tint } = usePalette().tones.accent;
  const isStandardBrief = config.id === 'pvtb' && !isCustomConfig(config);
  const title = format.protocolTitle(config);
  const caption = format.details(
    isStandardBrief && strings.protocols.briefCode,
    strings.protocols.lapseAt(config.lapseMs),
  );

  return (
    <Card
      testID={`protocol-card-${config.id}`}
      label={`${title}, ${caption}`}
      style={styles.card}
      onPress={onPress}
    >
      <DurationRing durationSec={config.durationSec} />
      <View style={FLEX.fill}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      </View>
      <View style={[styles.playBadge, { backgroundColor: tint }]}>
        <Icon name="play" size={14} tone="accent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute' },
  playBadge: {
    width: 36,
    height: 36,
    paddingLeft: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
