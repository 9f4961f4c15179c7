export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

/** Centres the content of a screen or sheet on a tablet. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 600, alignSelf: 'center' };

/** Flex styles for a child of a row. */
export const FLEX = { fill: { flex: 1 }, grow: { flexGrow: 1 }, shrink: { flexShrink: 1 } };
