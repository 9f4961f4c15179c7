import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconTile } from './Icon';
import { SlideIn } from './SlideIn';
import { COLUMN_STYLE, RADII, SPACING } from '../constants/layout';
import { createStyleHook } from '../hooks/usePalette';

/** The surface of a bottom sheet. Test shows it directly, because a Modal blurs an Android app. */
export function SheetPanel({ icon, tone, title, message, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <SlideIn style={[styles.panel, { marginTop: insets.top + SPACING.xl }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {icon && <IconTile name={icon} tone={tone} />}
        <View style={styles.heading}>
          <AppText variant="sheetTitle" role="heading">
            {title}
          </AppText>
          {message && <AppText color="secondaryText">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + SPACING.lg }]}>{actions}</View>
    </SlideIn>
  );
}

/** A modal bottom sheet, open while it is mounted. The scrim and Android Back call `onClose`. */
export function Sheet({ onClose, ...panelProps }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={panelProps.title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  panel: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  heading: { gap: SPACING.xs },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
