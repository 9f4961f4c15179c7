import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Touchable } from './Touchable';
import { FLEX, SPACING } from '../constants/layout';

/** An icon tile with a title and a caption. With `onPress` it is a button with a chevron. */
export function IconRow({ icon, tone = 'accent', title, caption, trailing, ...containerProps }) {
  const isButton = Boolean(containerProps.onPress);
  const Container = isButton ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      <IconTile name={icon} tone={tone} />
      <View style={FLEX.fill}>
        <AppText variant="bodyStrong" tone={tone === 'error' ? tone : undefined}>
          {title}
        </AppText>
        {caption && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
      {trailing ?? (isButton && <Icon name="chevron-forward" size={18} color="mutedText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
