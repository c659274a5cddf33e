export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, hero: 48 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 24, pill: 999 };

export const GUTTER = SPACE.md;
export const MIN_TARGET_SIZE = 44;
export const MAX_FORM_WIDTH = 680;
export const MAX_DIALOG_WIDTH = 420;

/** From this window width, screens use two columns. */
export const WIDE_WINDOW_WIDTH = 840;
/** Below this window height, such as on a phone in landscape, bars collapse to one row. */
export const SHORT_WINDOW_HEIGHT = 500;
