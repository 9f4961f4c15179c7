import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Row';
import { Snackbar } from './Snackbar';
import { COLUMN_STYLE, FLEX, SPACING } from '../constants/layout';
import { useLocale } from '../hooks/useLocale';
import { createStyleHook } from '../hooks/usePalette';

/** Keeps the row under a focused field, which holds its message or action, above the keyboard. */
const DEFAULT_KEYBOARD_OFFSET = 96;

function BackButton() {
  const navigation = useNavigation();
  const { strings } = useLocale();
  return <IconButton icon="chevron-back" label={strings.common.back} onPress={navigation.goBack} />;
}

/** The frame of every screen but Test. `leading` replaces the back button. */
export function Screen({ title, subtitle, leading = <BackButton />, trailing, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    // A screen that stays attached under another must not take keyboard focus.
    <View inert={!isFocused} style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.header}>
        {leading}
        <View style={FLEX.fill}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="mutedText">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </Row>
      <View style={styles.body}>
        {children}
        {/* Only the focused screen has one, so no timer runs under Test. */}
        {isFocused && <Snackbar bottomInset={footer ? 0 : insets.bottom} />}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <Row isWrapping style={styles.footerContent}>
            {footer}
          </Row>
        </View>
      )}
    </View>
  );
}

/** Returns the padding of scrolling content, which ends above the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg };
}

/** The scrolling column of a screen. */
export function ScrollContent({ keyboardOffset = DEFAULT_KEYBOARD_OFFSET, children }) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Controls that stay in place above a screen's scrolling content. */
export function Toolbar({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { ...COLUMN_STYLE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { ...COLUMN_STYLE, flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  toolbar: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  footerContent: { ...COLUMN_STYLE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
