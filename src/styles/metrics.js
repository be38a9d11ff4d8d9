export const GUTTER = 16;
export const CARD_GAP = 12;

/** Minimum width and height of a touch target. */
export const MIN_TOUCH_SIZE = 44;

export const RADIUS = { badge: 8, control: 12, card: 16, sheet: 20, band: 30 };
export const TAB_BAR_HEIGHT = 58;
export const HEADER_HEIGHT = 56;
