import { DARK_PALETTE, LIGHT_PALETTE } from '../src/constants/palette';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast([firstColor, secondColor]) {
  const ratio = (computeLuminance(firstColor) + 0.05) / (computeLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('gives all text of the %s palette AA contrast', (_name, palette) => {
  const tones = Object.values(palette.tones);
  const textColors = [
    palette.primaryText,
    palette.secondaryText,
    palette.mutedText,
    ...tones.map((tone) => tone.text),
  ];
  const pairs = [
    [palette.onAccentFill, palette.accentFill],
    ...tones.map((tone) => [tone.text, tone.tint]),
    ...textColors.flatMap((text) =>
      [palette.background, palette.card, palette.inset].map((surface) => [text, surface]),
    ),
  ];
  expect(pairs.filter((pair) => computeContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
