export const SCREEN_PADDING = 16;
export const BLOCK_GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const PILL_HEIGHT = 50;
export const PILL_RADIUS = PILL_HEIGHT / 2;
export const CARD_RADIUS = 16;
export const SHEET_RADIUS = 20;
export const DIALOG_RADIUS = 28;
