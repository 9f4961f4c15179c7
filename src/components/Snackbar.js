import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { FLEX, RADII, SPACING } from '../constants/layout';
import { DARK_PALETTE } from '../constants/palette';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { PaletteContext } from '../hooks/usePalette';
import { useSnackbar } from '../hooks/useRuntime';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 8000;

function SnackbarMessage({ message, bottomInset }) {
  const hideMessage = useSnackbar((state) => state.hideMessage);
  useAnnouncement(message.text);
  useEffect(() => {
    const timer = setTimeout(
      hideMessage,
      message.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hideMessage, message]);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <SlideIn role="alert" style={[styles.snackbar, { bottom: bottomInset + SPACING.md }]}>
        <Icon
          name={message.isError ? 'alert-circle' : 'information-circle'}
          tone={message.isError ? 'error' : 'valid'}
        />
        <AppText style={FLEX.fill}>{message.text}</AppText>
      </SlideIn>
    </PaletteContext>
  );
}

export function Snackbar({ bottomInset }) {
  const message = useSnackbar((state) => state.message);
  return message && <SnackbarMessage message={message} bottomInset={bottomInset} />;
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: DARK_PALETTE.raised,
    pointerEvents: 'none',
  },
});
