import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { FLEX, RADII, SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';

/** A message that stays in the layout. `actions` are the props of link buttons. */
export function Notice({ tone = 'lapse', title, message, actions }) {
  const { tint } = usePalette().tones[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <Row gap="md" role="alert" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'information-circle'} tone={tone} />
      <View style={FLEX.fill}>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
        {actions && (
          <Row gap="lg" isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.title} variant="link" {...action} />
            ))}
          </Row>
        )}
      </View>
    </Row>
  );
}

/** One line under a field or form. */
export function InlineMessage({ text, tone = 'error', icon = 'alert-circle' }) {
  useAnnouncement(text);
  return (
    <Row role="alert" style={styles.inlineMessage}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone={tone} style={FLEX.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADII.button },
  actions: { marginLeft: -SPACING.xs, marginBottom: -SPACING.sm },
  inlineMessage: { alignItems: 'flex-start' },
});
