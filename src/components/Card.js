import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { FLEX, RADII, SPACING } from '../constants/layout';
import { createStyleHook } from '../hooks/usePalette';

/** A bordered surface with an optional heading. With `onPress` the whole card is a button. */
export function Card({ title, icon, caption, style, children, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title && (
        <Row gap="xs" isSpread isWrapping>
          <Row style={FLEX.shrink}>
            {icon && <Icon name={icon} tone="accent" />}
            <AppText variant="cardTitle" role="heading" style={FLEX.shrink}>
              {title}
            </AppText>
          </Row>
          {caption && (
            <AppText variant="caption" color="mutedText">
              {caption}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </Container>
  );
}

/** One row of a card whose rows are the separate items of a list. */
export function CardSlice({ isFirst = false, isLast = false, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  slice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, backgroundColor: palette.border },
}));
