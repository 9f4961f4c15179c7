import { Text } from 'react-native';

import { MAX_FONT_SCALES, TYPE_SCALE } from '../constants/typeScale';
import { usePalette } from '../hooks/usePalette';

/** `color` is a text colour of the palette; `tone` is one of its tones and takes precedence. */
export function AppText({ variant = 'body', color = 'primaryText', tone, style, ...textProps }) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALES.default}
      style={[
        TYPE_SCALE[variant],
        { color: tone ? palette.tones[tone].text : palette[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
