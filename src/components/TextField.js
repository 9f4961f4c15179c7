import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import { MAX_FONT_SCALES, TYPE_SCALE } from '../constants/typeScale';
import { createStyleHook, usePalette } from '../hooks/usePalette';

const MAX_MULTILINE_HEIGHT = 160;

/** `label` is always the accessible name, and shows above the field unless `isLabelHidden`. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  action,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="secondaryText" aria-hidden>
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color="mutedText" />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={palette.mutedText}
          selectionColor={palette.accentFill}
          maxFontSizeMultiplier={MAX_FONT_SCALES.default}
          style={styles.input}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="caption" color="mutedText" style={styles.suffix} aria-hidden>
            {suffix}
          </AppText>
        )}
        {action}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => {
  const highlight = (color) => ({ borderColor: color, boxShadow: `inset 0 0 0 1px ${color}` });
  return {
    field: { gap: SPACING.xs },
    frame: {
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.input,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.card,
    },
    focused: highlight(palette.accentFill),
    invalid: highlight(palette.tones.error.text),
    input: {
      // No lineHeight: iOS misplaces the text of a single-line input that has one.
      fontFamily: TYPE_SCALE.body.fontFamily,
      fontSize: TYPE_SCALE.body.fontSize,
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2,
      maxHeight: MAX_MULTILINE_HEIGHT,
      paddingHorizontal: 0,
      paddingVertical: SPACING.md,
      color: palette.primaryText,
      // The frame shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    suffix: { maxWidth: '55%', textAlign: 'right' },
  };
});
