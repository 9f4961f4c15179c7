export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

const bold = { fontFamily: FONTS.bold };
const semibold = { fontFamily: FONTS.semibold };
const regular = { fontFamily: FONTS.regular };

export const TYPE_SCALE = {
  headline: { ...bold, ...TABULAR_DIGITS, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  title: { ...bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  metric: { ...bold, ...TABULAR_DIGITS, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  sheetTitle: { ...bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { ...semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...semibold, fontSize: 15, lineHeight: 21 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...semibold, fontSize: 13, lineHeight: 18 },
  pill: { ...semibold, fontSize: 12, lineHeight: 16 },
};

/** Text that is already large grows less; all other text scales up to 200%. */
export const MAX_FONT_SCALES = { headline: 1.2, title: 1.4, default: 2 };
